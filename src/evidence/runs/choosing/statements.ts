import { extentOf, readingOf, spanOf } from '../../../document/reading';
import { isUnspaced } from '../../../document/fold/terms';
import type { SourceText } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import type { Candidate } from './candidates';

/** What one claim is to rest on: a sentence, or neighbouring ones that read as one. */
export interface Statement extends Sentence {
  parts?: Sentence[];
}

const MOST_SENTENCES = 3;
const WITHIN_PARAGRAPH = /^[^\S\n]{0,20}\n?[^\S\n]{0,20}$/;

function joined(sentences: Sentence[]): Statement {
  if (sentences.length === 1) {
    return sentences[0];
  }
  const spans = sentences.flatMap((sentence, at) => {
    const gap = { start: sentences[at - 1]?.end, end: sentence.start };
    const isSpaced = gap.start < gap.end && !isUnspaced(sentence.text);
    return isSpaced ? [spanOf(gap, ' '), ...sentence.spans] : sentence.spans;
  });
  return {
    ...sentences[0],
    ...extentOf(sentences),
    ...readingOf(spans),
    parts: sentences,
  };
}

/** A sentence with those that it needs: the one that it leans on, or the rest of its standfirst. */
export function statementOf(
  { text }: SourceText,
  candidates: Candidate[],
  own: Candidate,
): Statement {
  const followsOn = (at: number) =>
    at > 0 &&
    at < candidates.length &&
    WITHIN_PARAGRAPH.test(
      text.slice(
        candidates[at - 1].sentence.end,
        candidates[at].sentence.start,
      ),
    );
  const inStandfirst = own.place.section === 'standfirst';
  let first = candidates.indexOf(own);
  let end = first + 1;
  const hasRoom = () => end - first < MOST_SENTENCES;
  while (
    hasRoom() &&
    followsOn(first) &&
    (inStandfirst || candidates[first].leansBack)
  ) {
    first -= 1;
  }
  while (hasRoom() && followsOn(end) && inStandfirst) {
    end += 1;
  }
  return joined(candidates.slice(first, end).map(it => it.sentence));
}
