import type {
  DocumentKind,
  Snippet,
  SourceText,
  TextRange,
  WordsInContext,
} from '../types/document';
import { flowsIn } from './flows';
import { pageAt, unpaged } from './pages';
import { widen } from './ranges';
import { readRangeOf } from './reading';
import { sentencesIn } from './sentences';

const CONTEXT_LENGTH = 40;

function snippetIn(
  source: SourceText,
  { start, end }: TextRange,
  context: TextRange,
): Snippet {
  const [flow] = flowsIn(source, context);
  const all = readRangeOf(flow, context);
  const words = readRangeOf(flow, { start, end });
  return {
    start,
    end,
    page: pageAt(source.pageStarts, start),
    excerpt: source.text.slice(start, end),
    before: flow.text.slice(all.start, words.start),
    words: flow.text.slice(words.start, words.end),
    after: flow.text.slice(words.end, all.end),
  };
}

export function snippetAt(source: SourceText, range: TextRange): Snippet {
  return snippetIn(source, range, widen(source.text, range, CONTEXT_LENGTH));
}

export function inSentence(source: SourceText, range: TextRange): Snippet {
  const all = [range, ...sentencesIn(source, range)];
  return snippetIn(source, range, {
    start: Math.min(...all.map(({ start }) => start)),
    end: Math.max(...all.map(({ end }) => end)),
  });
}

export function readFragment(
  kind: DocumentKind,
  stored: Pick<Snippet, 'before' | 'excerpt' | 'after'>,
): WordsInContext {
  const text = stored.before + stored.excerpt + stored.after;
  const { before, words, after } = snippetIn(
    unpaged(kind, text),
    { start: stored.before.length, end: text.length - stored.after.length },
    { start: 0, end: text.length },
  );
  return { before, words, after };
}
