import { blocksIn } from '../../document/blocks';
import { flowsIn } from '../../document/flows';
import { fold, STRICT, type Folded } from '../../document/fold/fold';
import { overlaps, widen } from '../../document/ranges';
import {
  PLAIN,
  readingOf,
  readRangeOf,
  sourceRangeOf,
} from '../../document/reading';
import { foldCase, HYPHENS } from '../../document/typography';
import type { SourceText, TextRange } from '../../types/document';
import type { Reading } from '../../types/reading';
import type { View } from './gaps';
import { matchQuote, type MatchRules } from './matchQuote';
import { rewrap } from './wrapping';

/** Gives the stored ranges at which a quote stands. */
export type Stretch = (quote: Folded) => TextRange[];

/** Text beside a stretch shows whether a word goes on past its edge. */
const CONTEXT_LENGTH = 200;
/** A gap can hold a whole picture. */
const LONGEST_GAP = 2000;
const LINE_END_HYPHEN = new RegExp(`^[${HYPHENS}] *\\n`);
const LINK_TARGET = /\](?:\(.+\)|\[.{3,}\])/;
/** The Markdown marks that the strict fold leaves in its gaps. */
const MARK = /[*_`>[\]]/g;
/** An invisible character takes a mark's place, so that offsets still hold. */
const HIDDEN = '\u2060';

/** Letters that folding keeps as they are, whatever stands beside them. */
const STEADY = 'a-z\\d\\u4E00-\\u9FFF';
const STEADY_LETTER = new RegExp(`[${STEADY}]`, 'g');
const LETTERS_TRIED = 16;
const openings = new WeakMap<Folded, RegExp>();

/** Folding is slow, so it waits for a quote whose first letters the text has in a row. */
function whenNeeded(text: string, prepareNow: () => Stretch): Stretch {
  const spelled = foldCase(STRICT.spell(text));
  let find: Stretch | undefined;
  return quote => {
    if (!openings.has(quote)) {
      const letters = quote.key.match(STEADY_LETTER) ?? [];
      const pattern = letters.slice(0, LETTERS_TRIED).join(`[^${STEADY}]*`);
      openings.set(quote, new RegExp(pattern));
    }
    return openings.get(quote)?.test(spelled)
      ? (find ??= prepareNow())(quote)
      : [];
  };
}

function shows(flow: Reading, range: TextRange): boolean {
  const { start, end } = readRangeOf(flow, range);
  return start < end;
}

function prepare(
  { text }: SourceText,
  reading: Reading,
  range: TextRange,
  rules: MatchRules,
): Stretch {
  const storedAt = (at: number) =>
    sourceRangeOf(reading, { start: at, end: at + 1 });
  const view: View = {
    ...fold(reading.text, STRICT, readRangeOf(reading, range)),
    storedGap(gap) {
      const start = gap.start ? storedAt(gap.start - 1).end : storedAt(0).start;
      const end = storedAt(gap.end).start;
      const stored = text.slice(start, Math.min(end, start + LONGEST_GAP));
      // An aside can stand between the halves of a word.
      const broken = gap.end - gap.start <= 1 && LINE_END_HYPHEN.exec(stored);
      return broken ? broken[0] : stored.replace(LINK_TARGET, ']');
    },
  };
  return quote =>
    matchQuote(quote, view, rules).map(match =>
      sourceRangeOf(reading, rewrap(match, quote, view)),
    );
}

function holdsDeadText(source: SourceText, place: TextRange): boolean {
  return blocksIn(source, place).some(({ kind, spans }) =>
    spans.some(
      span =>
        overlaps(span, place) &&
        (kind === 'aside' ||
          span.styles.includes('aside') ||
          span.styles.includes('struck')),
    ),
  );
}

/**
 * For a quote that repeats what reading hides: a list's number, a link's target
 * or a note's mark. Its words must still be those of one flow.
 */
function prepareAsStored(
  source: SourceText,
  flows: Reading[],
  range: TextRange,
  rules: MatchRules,
): Stretch {
  const { start, end } = widen(source.text, range, CONTEXT_LENGTH);
  const showing = (place: TextRange) =>
    flows.filter(flow => shows(flow, place));
  const text = source.text
    .slice(start, end)
    .replace(MARK, (mark, at: number) =>
      showing({ start: start + at, end: start + at + 1 }).length
        ? mark
        : HIDDEN,
    );
  const stored = readingOf([{ start, end, text, styles: PLAIN }]);
  const find = prepare(source, stored, range, rules);

  function isLive(place: TextRange): boolean {
    const [flow, ...others] = showing(place);
    if (!flow || others.length > 0 || holdsDeadText(source, place)) {
      return false;
    }
    const read = readRangeOf(flow, place);
    return [read.start, read.end].every(at => rules.isEdge(flow.text, at));
  }
  return quote => find(quote).filter(isLive);
}

/** Reads and folds a range of a document once, for any number of quotes. */
export function prepareStretch(
  source: SourceText,
  range: TextRange,
  rules: MatchRules & { withAsides: boolean },
): Stretch {
  const context = widen(source.text, range, CONTEXT_LENGTH);
  const flows = flowsIn(source, context, rules);
  const finders = flows.map(flow => {
    const { start, end } = readRangeOf(flow, range);
    return whenNeeded(flow.text.slice(start, end), () =>
      prepare(source, flow, range, rules),
    );
  });
  let findAsStored: Stretch | undefined;
  return quote => {
    const places = finders.flatMap(find => find(quote));
    if (places.length > 0) {
      return places;
    }
    findAsStored ??= whenNeeded(source.text.slice(range.start, range.end), () =>
      prepareAsStored(source, flows, range, rules),
    );
    return findAsStored(quote);
  };
}
