import { blocksIn } from '../../../document/blocks';
import { overlaps } from '../../../document/ranges';
import { sentencesIn } from '../../../document/sentences';
import { inSentence } from '../../../document/snippets';
import type { SourceText } from '../../../types/document';
import type { Claim } from '../../../types/run';
import { locateQuote } from '../../locating/locateQuote';
import type { Given } from './checkClaim';

/** A term over the wrong definition would be a false claim, so the cited sentence or its heading must name it. */
export function definedTerm(
  source: SourceText,
  { sentences }: Given,
  { citations: [cited], term }: Claim,
): string | null {
  if (!cited || term === null) {
    return term;
  }
  const naming = sentences.filter(
    (sentence, at) =>
      overlaps(sentence, cited) ||
      (sentence.kind === 'heading' &&
        overlaps(sentences[at + 1] ?? sentence, cited)),
  );
  const [place] = locateQuote(source, naming, term);
  return place ? inSentence(source, place).words : null;
}

/** The heading that the cited words stand under, if no unread text lies between them. */
export function headingAbove(
  source: SourceText,
  { ranges }: Given,
  { citations: [cited] }: Claim,
): string | null {
  const stretch = cited && ranges.find(range => overlaps(range, cited));
  const above = stretch
    ? blocksIn(source, { ...stretch, end: cited.start })
    : [];
  return (
    above.filter(it => it.kind === 'heading' && it.end <= cited.start).at(-1)
      ?.text ?? null
  );
}

/** In a transcript, who says it, unless the claim tells. One person's view must not pass for the meeting's. */
export function unnamedSpeaker(
  source: SourceText,
  { text, citations }: Claim,
): string | null {
  const speakers = citations
    .flatMap(cited => sentencesIn(source, cited))
    .flatMap(({ speaker }) =>
      speaker === null || text.includes(speaker) ? [] : speaker,
    );
  return [...new Set(speakers)].join(', ') || null;
}
