import { NO_EXACT_MATCH, TEXT_REPLACED } from '../../constants/messages/clips';
import type { Clip, ClipDraft, ClipNotes } from '../../types/clip';
import type { SourceDocument } from '../../types/document';
import { ExplainedError } from '../../types/errors';
import { noteProblem, passageProblem, topicProblem } from './fieldRules';
import { findOccurrences } from './occurrences';
import { readQuote, wordsToKeep } from './quoteAsRead';

function refuse(problem: string | undefined): void {
  if (problem) {
    throw new ExplainedError(problem);
  }
}

/** Keyboards add a space after a word, which must not make a second topic. */
function checkedNotes({ topic, note }: ClipNotes): ClipNotes {
  refuse(topicProblem(topic) ?? noteProblem(note));
  return { topic: topic.trim(), note };
}

/** Throws an `ExplainedError` when a field breaks its rule, the text has changed or the occurrence does not exist. */
export function createClip(
  draft: ClipDraft,
  source: SourceDocument,
  { id, now }: { id: string; now: Date },
): Clip {
  const { quote, occurrenceIndex } = draft;
  refuse(
    draft.sourceHash === source.textHash
      ? passageProblem(quote)
      : TEXT_REPLACED,
  );
  const chosen = findOccurrences(source, quote).occurrences[
    occurrenceIndex - 1
  ];
  if (!chosen) {
    throw new ExplainedError(NO_EXACT_MATCH);
  }
  return {
    id,
    documentId: source.id,
    documentTitle: source.title,
    quote,
    words: wordsToKeep(quote, readQuote(source, chosen)),
    occurrenceIndex,
    start: chosen.start,
    end: chosen.end,
    page: chosen.page,
    sourceHash: source.textHash,
    ...checkedNotes(draft),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    status: 'unchecked',
    lastVerifiedAt: null,
  };
}

/** Throws an `ExplainedError` when a field breaks its rule. */
export function withNotes(clip: Clip, notes: ClipNotes, now: Date): Clip {
  return { ...clip, ...checkedNotes(notes), updatedAt: now.toISOString() };
}
