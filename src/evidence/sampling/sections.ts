import { blocksIn } from '../../document/blocks';
import type { SourceText, TextRange } from '../../types/document';
import { countFormulas } from './boilerplate';
import { contentsShare } from './contents';
import type { Steps } from './steps';
import { titlesIn, type Title } from './titles';

export interface KeySection extends TextRange {
  /** `opening` and `ending` stand in where a document has no summary or no conclusion. */
  name: 'summary' | 'conclusion' | 'opening' | 'ending';
}

/** Of a long text only these ends are searched. */
const OPENING_SEARCHED = 30_000;
const ENDING_SEARCHED = 220_000;
/** Reading a section takes time, so only so many titles of a kind are tried. */
const MOST_TRIED = 4;
const LONGEST_SECTION = 2400;
const SHORTEST_SECTION = 60;
/** A title page has no paragraph this long. */
const FULL_PARAGRAPH = 250;
/** A full line or a sentence, perhaps after one subheading. */
const OPENS_AS_PROSE =
  /^(?:.{1,60}\n\s*)?(?:.{60}|.{25,}\n.{25}|.*(?:[a-zа-я][.!?]\s|[。，、]))/;

/** An entry of the contents is followed by more entries. */
function leadsToProse(text: string, title: Title): boolean {
  const words = text.slice(title.end, title.end + 500);
  return OPENS_AS_PROSE.test(words) && contentsShare(words) === 0;
}

/** Null where the title is only a wrapped line or a running header. */
function sectionUnder(source: SourceText, title: Title): TextRange | null {
  const { text } = source;
  const start = title.end;
  const limit = Math.min(text.length, start + LONGEST_SECTION);
  const [own, ...later] = blocksIn(source, { start: title.start, end: limit });
  const isWrapped =
    own.spans[0]?.start < title.start &&
    /^\s*[a-z]/.test(text.slice(title.start, start));
  const end =
    later.find(
      block =>
        block.kind === 'heading' &&
        block.level <= (own.kind === 'heading' ? own.level : Infinity) &&
        block.start > start + SHORTEST_SECTION,
    )?.start ?? limit;

  const isSection =
    !['aside', 'code', 'footnote'].includes(own.kind) && !isWrapped;
  return isSection ? { start, end } : null;
}

function firstSections(
  source: SourceText,
  titles: Title[],
  most: number,
): TextRange[] {
  const sections: TextRange[] = [];
  const likely = titles.filter(title => leadsToProse(source.text, title));
  for (const title of likely.slice(0, MOST_TRIED)) {
    const section = sections.length < most && sectionUnder(source, title);
    if (section) {
      sections.push(section);
    }
  }
  return sections;
}

/** Where its appendices, references or thanks begin. */
function mainTextEnd(source: SourceText, titles: Title[], end: number): number {
  const backMatter = titles
    .filter(({ name, start }) => name === 'backMatter' && start > end / 3)
    .filter(({ start }) => source.text.endsWith('\n\n', start))
    .slice(0, MOST_TRIED)
    .find(title => {
      const [{ kind, text }] = blocksIn(source, title);
      return (
        kind === 'heading' ||
        (kind !== 'aside' &&
          text.length < title.end - title.start &&
          !text.endsWith('.'))
      );
    });
  return Math.min(end, backMatter?.start ?? end);
}

/** The first or last full paragraph near an edge of the text, else what is at that edge. */
function paragraphAt(source: SourceText, edge: number, step: 1 | -1) {
  const within = (length: number) => {
    const [start, end] = [edge, edge + step * length].sort((a, b) => a - b);
    return { start: Math.max(0, start), end };
  };
  const full = blocksIn(source, within(LONGEST_SECTION)).filter(
    block =>
      block.kind === 'paragraph' &&
      block.text.length >= FULL_PARAGRAPH &&
      countFormulas(block.text) === 0,
  );
  const { start, end } = full.at(step > 0 ? 0 : -1) ?? within(FULL_PARAGRAPH);
  return { start, end };
}

/**
 * The sections of a body of text that say most about all of it. The first opens it
 * and the second closes it; a third is another summary.
 */
export function* keySectionsOf(
  source: SourceText,
  body: TextRange,
): Steps<KeySection[]> {
  const { text } = source;
  const openingEnd = text.indexOf('\n', body.start + OPENING_SEARCHED) + 1;
  const titles = [
    { start: 0, end: openingEnd || text.length },
    {
      start: Math.max(openingEnd || text.length, body.end - ENDING_SEARCHED),
      end: body.end + OPENING_SEARCHED,
    },
  ].flatMap(range => titlesIn(text, range));
  yield;
  const end = mainTextEnd(source, titles, body.end);

  const early = titles.filter(
    ({ name, start }) =>
      name === 'summary' && start < Math.min(end / 3, openingEnd || end),
  );
  const rank = ({ name, start }: Title) =>
    ['conclusion', 'summary', 'discussion'].indexOf(name) +
    (start > end ? 3 : 0);
  const late = titles
    .filter(({ name, start }) => name !== 'backMatter' && start >= end / 3)
    .filter(
      ({ name, isRunIn, start }) =>
        name === 'conclusion' || (!isRunIn && start < end),
    )
    .sort((a, b) => rank(a) - rank(b) || b.start - a.start);
  const [summary, ...others] = firstSections(source, early, 2);
  const [conclusion] = firstSections(source, late, 1);
  return [
    summary
      ? { ...summary, name: 'summary' }
      : { ...paragraphAt(source, body.start, 1), name: 'opening' },
    conclusion
      ? { ...conclusion, name: 'conclusion' }
      : { ...paragraphAt(source, end, -1), name: 'ending' },
    ...others.map((other): KeySection => ({ ...other, name: 'summary' })),
  ];
}
