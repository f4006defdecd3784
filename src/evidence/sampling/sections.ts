import { blocksIn } from '../../document/blocks';
import { isBulleted } from '../../document/parsing/listMarkers';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';
import type { FormulaCounter } from './boilerplate';
import { contentsShare } from './contents';
import { createParagraphFinder } from './keyParagraphs';
import type { Steps } from './steps';
import { titlesIn, type Title } from './titles';

export interface KeySection extends TextRange {
  /** Those after the first two have no title. They stand in where a document lacks a summary or a conclusion. */
  name: 'summary' | 'conclusion' | 'standfirst' | 'opening' | 'aim' | 'ending';
}

/** Of a long text only these ends are searched. */
const OPENING_SEARCHED = 30_000;
const ENDING_SEARCHED = 220_000;
/** Reading a section takes time, so only so many titles of a kind are tried. */
const MOST_TRIED = 4;
const LONGEST_SECTION = 2400;
const SHORTEST_SECTION = 60;
const LONGEST_INTRODUCTION = 10_000;
/** A full line or a sentence, perhaps after one subheading. */
const OPENS_AS_PROSE =
  /^(?:.{1,60}\n\s*)?(?:.{60}|.{25,}\n.{25}|.*(?:[a-zа-я][.!?]\s|[。，、]))/;

const RUN_IN_TITLE = /^\p{Lu}[\p{Lu} ]{3,40}:/u;

/** An entry of the contents is followed by dots or by more entries. */
function leadsToProse(text: string, title: Title): boolean {
  const words = text.slice(title.end, title.end + 500);
  return (
    (OPENS_AS_PROSE.test(words) || isBulleted(words)) &&
    !/^[.…]/.test(words) &&
    contentsShare(words) === 0
  );
}

/** Null where the title is only a wrapped line or a running header. */
function sectionUnder(
  source: SourceText,
  title: Title,
  longest: number,
): TextRange | null {
  const { text } = source;
  const start = title.end;
  const limit = Math.min(text.length, start + longest);
  const [own, ...later] = blocksIn(source, { start: title.start, end: limit });
  const isWrapped =
    own.spans[0]?.start < title.start &&
    /^\s*[a-z]/.test(text.slice(title.start, start));
  const endsSection = (block: Block) =>
    block.kind === 'heading'
      ? block.level <= (own.kind === 'heading' ? own.level : Infinity)
      : title.isRunIn && RUN_IN_TITLE.test(block.text);
  const end =
    later.find(it => it.start > start + SHORTEST_SECTION && endsSection(it))
      ?.start ?? limit;

  const isSection =
    !['aside', 'code', 'footnote'].includes(own.kind) && !isWrapped;
  return isSection ? { start, end } : null;
}

function firstSections(
  source: SourceText,
  titles: Title[],
  most: number,
  longest = LONGEST_SECTION,
): TextRange[] {
  const sections: TextRange[] = [];
  const likely = titles.filter(title => leadsToProse(source.text, title));
  for (const title of likely.slice(0, MOST_TRIED)) {
    const section =
      sections.length < most && sectionUnder(source, title, longest);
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

/**
 * The sections of a body of text that say most about all of it. The first opens it
 * and the second closes it; any others add to those.
 */
export function* keySectionsOf(
  source: SourceText,
  body: TextRange,
  countFormulas: FormulaCounter,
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

  const early = (wanted: Title['name']) =>
    titles.filter(
      ({ name, start }) =>
        name === wanted && start < Math.min(end / 3, openingEnd || end),
    );
  const late = (wanted: Title['name']) =>
    titles
      .filter(({ name, start }) => name === wanted && start >= end / 3)
      .filter(it => wanted === 'conclusion' || (!it.isRunIn && it.start < end))
      .reverse();
  const named = (name: KeySection['name'], ...ranges: TextRange[]) =>
    ranges.map((range): KeySection => ({ ...range, name }));
  const closing = (some: Title[]) =>
    named('conclusion', ...firstSections(source, some, 1));
  const paragraphs = createParagraphFinder(source, countFormulas);
  // An introduction tends to close on what the document sets out to do.
  const aim = () =>
    firstSections(source, early('introduction'), 1, LONGEST_INTRODUCTION)
      .filter(it => it.end - it.start < LONGEST_INTRODUCTION)
      .map(it => paragraphs.lastBefore(it.end));

  const summaries = firstSections(source, early('summary'), 2);
  const [opens, ...alsoOpen] =
    summaries.length > 0
      ? named('summary', ...summaries)
      : [
          ...named('opening', paragraphs.firstFrom(body.start)),
          ...named('standfirst', ...paragraphs.standfirst()),
          ...named('aim', ...aim()),
        ];
  const inAppendix = ({ start }: Title) => Number(start > end);
  const conclusion = closing(
    [...late('conclusion'), ...late('summary')].sort(
      (a, b) => inAppendix(a) - inAppendix(b),
    ),
  );
  const [closes, ...alsoClose] = [
    ...conclusion,
    ...closing(late('discussion')),
    ...(conclusion.length > 0
      ? []
      : named('ending', paragraphs.lastBefore(end))),
  ];
  return [opens, closes, ...alsoOpen, ...alsoClose];
}
