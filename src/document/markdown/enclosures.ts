import type { SourceText, TextRange } from '../../types/document';
import { firstWhere, offsetsOfToken, textBefore } from '../offsets';

import { remembered } from '../remembered';

/** Fenced code, a comment or front matter: what a window cannot recognise from inside. */
export interface Enclosure extends TextRange {
  kind: 'code' | 'aside';
  /** Less its marks. */
  content: TextRange;
  /** The parser finds it too, when it sees all of it. */
  isStandard: boolean;
}

interface Fence extends TextRange {
  marks: string;
  prefix: string;
  isBare: boolean;
}

const REGION = 32_768;
/** The first regions are read from the text's start. Later ones start at the last marks within this many. */
const LOOK_BACK = 32;
const OPENERS = ['```', '~~~', '<!--', '%%'];
const LONGEST_LINE = 200;
const FENCE_PREFIX = /(?:^|\n)([ \t>]*(?:(?:[-*+]|\d{1,9}[.)]) +)?)$/;
const FENCE = /^(`{3,}(?!.*`)|~{3,})(.*)/;
const FRONT_MATTER =
  /^(?:---[ \t]*\n(?=(?:(?:#.*)?\n)*["']?[^\s:]+(?: \w+){0,2}["']?:\s)[^]*?\n(?:---|\.\.\.)|\+\+\+\n[^]*?\n\+\+\+)(?=[ \t]*(?:\n|$))/;

const openersInRegion = remembered(({ text }, region) => {
  const start = region * REGION;
  const part = text.slice(start, start + REGION + 3);
  return OPENERS.flatMap(opener => offsetsOfToken(part, opener))
    .filter(offset => offset < REGION)
    .map(offset => start + offset)
    .sort((a, b) => a - b);
});

/** What stands before the offset on its line, if that is only indents and the marks of quotes and lists. */
function prefixAt(text: string, offset: number): string | undefined {
  return offset === 0 || text[offset - 1] === '\n'
    ? ''
    : FENCE_PREFIX.exec(textBefore(text, offset, 40))?.[1];
}

function fenceAt(text: string, offset: number): Fence | null {
  const prefix = prefixAt(text, offset);
  const match =
    prefix !== undefined &&
    FENCE.exec(text.slice(offset, offset + LONGEST_LINE));
  return match
    ? {
        start: offset,
        end: offset + match[0].length,
        marks: match[1],
        prefix,
        isBare: match[2].trim() === '',
      }
    : null;
}

/** Where it is not known whether a bare mark opens or closes: one between text and a blank line closes. */
function looksClosing(text: string, { start, end }: TextRange): boolean {
  return text[start - 2] !== '\n' && text.startsWith('\n\n', end);
}

function fencedCode(
  text: string,
  opener: Fence,
  isSure: boolean,
): Enclosure | null {
  if (!isSure && opener.isBare && looksClosing(text, opener)) {
    return null;
  }
  let closer: TextRange = { start: text.length, end: text.length };
  let at = text.indexOf(opener.marks, opener.end);
  for (; at >= 0; at = text.indexOf(opener.marks, at + opener.marks.length)) {
    const fence = fenceAt(text, at);
    if (fence && !fence.isBare && !isSure) {
      return null;
    }
    if (fence?.isBare && fence.prefix.length < opener.prefix.length + 4) {
      closer = { start: at - fence.prefix.length, end: fence.end };
      break;
    }
  }
  // Code in a list or quote ends with it.
  const outdent = /[^ ]| {2}/.test(opener.prefix)
    ? text.slice(opener.end, closer.start).search(/\n[^\s>]/)
    : -1;
  if (outdent >= 0 && opener.prefix.trim() !== '') {
    closer = { start: opener.end + outdent, end: opener.end + outdent };
  }
  return {
    kind: 'code',
    start: opener.start,
    end: closer.end,
    content: { start: opener.end, end: closer.start },
    isStandard: true,
  };
}

const unclosedFrom = remembered(({ text }) => ({ offset: text.length }));

/** A text with many comments that never close is searched to its end only once. */
function commentEnd(source: SourceText, from: number): number {
  const unclosed = unclosedFrom(source);
  const end = from < unclosed.offset ? source.text.indexOf('-->', from) : -1;
  if (end < 0) {
    unclosed.offset = Math.min(unclosed.offset, from);
  }
  return end;
}

/** One that never closes is no comment, or it would swallow the rest of the text. */
function comment(
  source: SourceText,
  start: number,
  isSure: boolean,
): Enclosure | null {
  const { text } = source;
  const isStandard = text[start] === '<';
  const [opener, closer] = isStandard ? ['<!--', '-->'] : ['%%', '%%'];
  const from = start + opener.length;
  if (
    prefixAt(text, start)?.trim() !== '' ||
    (!isStandard && !isSure && looksClosing(text, { start, end: from }))
  ) {
    return null;
  }
  const end = isStandard
    ? commentEnd(source, from)
    : text.indexOf(closer, from);
  return end >= 0 && text.slice(from, end).includes('\n')
    ? {
        kind: 'aside',
        start,
        end: end + closer.length,
        content: { start: from, end },
        isStandard,
      }
    : null;
}

const frontMatterOf = remembered(({ text }): Enclosure[] => {
  const end = FRONT_MATTER.exec(text.slice(0, REGION))?.[0].length;
  return end
    ? [
        {
          kind: 'aside',
          start: 0,
          end,
          content: { start: 3, end: end - 3 },
          isStandard: false,
        },
      ]
    : [];
});

/** Adds those that open in the region to those found before it. */
function scan(
  source: SourceText,
  region: number,
  before: Enclosure[],
  knowsStart: boolean,
): Enclosure[] {
  const { text } = source;
  const found = [...before];
  const unclosed = unclosedFrom(source);
  openersInRegion(source, region).forEach(offset => {
    const neverCloses = offset >= unclosed.offset && text[offset] === '<';
    if (!neverCloses && offset >= (found.at(-1)?.end ?? 0)) {
      const isSure = knowsStart || found.length > 0;
      const fence = fenceAt(text, offset);
      const isComment = text[offset] === '<' || text[offset] === '%';
      const enclosure = isComment
        ? comment(source, offset, isSure)
        : fence && fencedCode(text, fence, isSure);
      if (enclosure) {
        found.push(enclosure);
      }
    }
  });
  return found.filter(({ end }) => end > region * REGION);
}

const enclosuresOfRegion: (source: SourceText, region: number) => Enclosure[] =
  remembered((source, region) => {
    if (region <= LOOK_BACK) {
      return scan(
        source,
        region,
        region > 0
          ? enclosuresOfRegion(source, region - 1)
          : frontMatterOf(source),
        true,
      );
    }
    let earlier = region - 1;
    while (
      earlier > region - LOOK_BACK &&
      openersInRegion(source, earlier).length === 0
    ) {
      earlier--;
    }
    return scan(source, region, scan(source, earlier, [], false), false);
  });

/** Those that overlap the range, in order and apart. */
export function enclosuresIn(
  source: SourceText,
  range: TextRange,
): Enclosure[] {
  const found: Enclosure[] = [];
  for (
    let region = Math.floor(range.start / REGION);
    region * REGION <= range.end;
    region++
  ) {
    const own = enclosuresOfRegion(source, region);
    const from = found.at(-1)?.end ?? 0;
    found.push(
      ...own.slice(
        firstWhere(own, ({ start, end }) => end > range.start && start >= from),
        firstWhere(own, ({ start }) => start >= range.end),
      ),
    );
  }
  return found;
}
