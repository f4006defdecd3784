import type { Snippet, SourceText, TextRange } from '../../types/document';
import { codePointEdge } from '../../document/codePoints';
import { countUpTo } from '../../document/offsets';
import { snippetAt } from '../text/snippet';
import { queryForm, searchForm } from './query';
import { printedAt, seamAfter } from './typedForm';

/** Short enough that tracing a hit back through its block costs next to nothing. */
const BLOCK_LENGTH = 1000;
const BLOCKS_PER_PAUSE = 32;

/** A text beside its search form, which is about as long and lets each search be one `indexOf`. */
export interface SearchableText extends SourceText {
  form: string;
  /** Where each block starts in `text`, and in `form`. */
  textStarts: number[];
  formStarts: number[];
}

export async function prepareForSearch(
  source: SourceText,
  pause?: () => Promise<void>,
): Promise<SearchableText> {
  const { text } = source;
  const blocks: string[] = [];
  const textStarts: number[] = [];
  const formStarts: number[] = [];
  let start = 0;
  let formLength = 0;
  while (start < text.length) {
    const end = seamAfter(text, start + BLOCK_LENGTH);
    const block = searchForm(text.slice(start, end));
    blocks.push(block);
    textStarts.push(start);
    formStarts.push(formLength);
    start = end;
    formLength += block.length;
    if (blocks.length % BLOCKS_PER_PAUSE === 0) {
      await pause?.();
    }
  }
  return { ...source, form: blocks.join(''), textStarts, formStarts };
}

function traceBack(
  { text, textStarts, formStarts }: SearchableText,
  formIndex: number,
): TextRange {
  const block = countUpTo(formStarts, formIndex) - 1;
  const origin = textStarts[block];
  const { start, end } = printedAt(
    text.slice(origin, textStarts[block + 1]),
    formIndex - formStarts[block],
  );
  return {
    start: codePointEdge(text, origin + start),
    end: codePointEdge(text, origin + end),
  };
}

/** The first place that reads as the query does, in any letter case. */
export function findInText(
  searchable: SearchableText,
  query: string,
): Snippet | null {
  const form = queryForm(query);
  const index = form === '' ? -1 : searchable.form.indexOf(form);
  if (index < 0) {
    return null;
  }
  return snippetAt(searchable, {
    start: traceBack(searchable, index).start,
    end: traceBack(searchable, index + form.length - 1).end,
  });
}
