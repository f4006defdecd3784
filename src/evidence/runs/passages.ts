import type { Chunk } from '../chunking/chunks';
import { reflowQuote } from '../display/reflow';
import { sentenceBreaks } from '../text/sentenceBreaks';
import { SOFT_HYPHEN } from '../../document/typography';

const SPLIT_WORD = /-(?<=[a-z]-)(?=\n[a-z])/g;
/** The end of a sentence that began in the chunk before. A model would quote it as a whole one. */
const LEFTOVER = /^[a-z].{0,150}[.!?]$/;

type Passage = Pick<Chunk, 'start' | 'end' | 'text'>;

/** Chunks that touch become one passage, so that their overlap is not sent twice. */
function joinTouching(chunks: Chunk[]): Passage[] {
  const passages: Passage[] = [];
  for (const { start, end, text } of chunks) {
    const last = passages.at(-1);
    if (last && start <= last.end) {
      last.text += text.slice(last.end - start);
      last.end = end;
    } else {
      passages.push({ start, end, text });
    }
  }
  return passages;
}

/** Models copy running prose far better than wrapped lines and split words. */
function asProse(passage: string): string {
  const excerpt = passage.replace(SPLIT_WORD, SOFT_HYPHEN);
  return reflowQuote(excerpt).replaceAll(SOFT_HYPHEN, '').trim();
}

function splitLine(line: string): string[] {
  const breaks = sentenceBreaks(line, { start: 0, end: line.length });
  return [0, ...breaks.map(({ end }) => end)].map((start, index) =>
    line.slice(start, breaks[index]?.start),
  );
}

/** Given one string a sentence, a model quotes one sentence and does not splice several. */
function sentencesOf({ start, text }: Passage): string[] {
  const sentences = asProse(text)
    .split('\n')
    .flatMap(line => splitLine(line.replace(/\s{2,}|[^\S ]/g, ' ').trim()))
    .filter(sentence => sentence !== '');
  const [first = '', ...rest] = sentences;
  return start > 0 && LEFTOVER.test(first) ? rest : sentences;
}

/**
 * JSON on one line, which nothing inside it can end. Tags are escaped too,
 * because a model's own turn markers look like them.
 */
export function asData(value: string | string[]): string {
  return JSON.stringify(value)
    .replace(/[\u0085\u2028\u2029]/g, ' ')
    .replace(/<(?=[|/a-z])/gi, '\\u003c');
}

/** The sentences of each passage that the chunks, given in document order, add up to. */
export function passagesOf(chunks: Chunk[]): string[][] {
  return joinTouching(chunks).map(sentencesOf);
}

export function passageLines(passages: string[][]): string {
  return passages
    .map((sentences, index) => `Passage ${index + 1}: ${asData(sentences)}`)
    .join('\n\n');
}
