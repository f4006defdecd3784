import type { Chunk } from '../chunking/chunks';
import { reflowSnippet } from '../display/reflow';

const SPLIT_WORD = /-(?<=[a-z]-)(?=\n[a-z])/g;
const SOFT_HYPHEN = '\u00AD';

/** Chunks that touch become one passage, so that their overlap is not sent twice. */
function joinTouching(chunks: Chunk[]): string[] {
  const passages: string[] = [];
  let end = -1;
  for (const chunk of chunks) {
    if (chunk.start <= end) {
      passages[passages.length - 1] += chunk.text.slice(end - chunk.start);
    } else {
      passages.push(chunk.text);
    }
    end = chunk.end;
  }
  return passages;
}

/** Models copy running prose far better than wrapped lines and split words. */
function asProse(passage: string): string {
  const excerpt = passage.replace(SPLIT_WORD, SOFT_HYPHEN);
  return reflowSnippet({ before: '', excerpt, after: '' })
    .excerpt.replaceAll(SOFT_HYPHEN, '')
    .trim();
}

/**
 * A JSON string on one line, which nothing inside it can end. Tags are escaped
 * too, because a model's own turn markers look like them.
 */
export function asData(text: string): string {
  const compact = text.replace(/\s{2,}|[^\S ]/g, space =>
    space.includes('\n') ? '\n' : ' ',
  );
  return JSON.stringify(compact).replace(/<(?=[|/a-z])/gi, '\\u003c');
}

/** Takes chunks in document order. */
export function passageLines(chunks: Chunk[]): string {
  return joinTouching(chunks)
    .map(
      (passage, index) => `Passage ${index + 1}: ${asData(asProse(passage))}`,
    )
    .join('\n\n');
}
