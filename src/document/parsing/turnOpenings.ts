import type { SourceText } from '../../types/document';
import { offsetsOfToken } from '../offsets';
import type { Edit } from '../reading';
import { remembered } from '../remembered';
import { startsInLowerCase } from '../sentenceBreaks';
import { CJK_LETTERS } from '../scripts';
import { SPACED_LETTERS } from '../typography';

/** How a line of a transcript starts. */
export interface Opening {
  speaker: string | null;
  /** They set its time aside, and leave a name as "Name: ". */
  edits: Edit[];
  /** The words follow on the next line. */
  standsAlone: boolean;
}

const LETTER = `[${SPACED_LETTERS}${CJK_LETTERS}]`;
const WORD = `[${SPACED_LETTERS}${CJK_LETTERS}\\d_.'’-]`;
const NAME = `${LETTER}${WORD}{0,20}(?:,? ${WORD}{1,20}){0,3}?(?: \\([^()\\d]{1,30}\\))?`;
const TIME = '\\d{1,2}:\\d\\d(?::\\d\\d)?(?:[.,]\\d{1,3})?(?:\\s?[AP]M)?';
const TIMES = `(?:\\d\\d?[./]\\d\\d?[./]\\d{2,4},? )?${TIME}(?: ?(?:-->|[-–,]) ?${TIME})?`;
const STAMP = `\\[${TIMES}\\]|\\(${TIMES}\\)|${TIMES}`;
const COLON = '(?: ?:(?:\\s+|$)|：)';

const TIME_FIRST = new RegExp(
  `^((?:${STAMP})(?: [-–](?= ))?(?:\\s+From(?= .+:))?)(?:\\s+|$)(?:(${NAME})(?:\\s+to\\s[^:]{1,40})?${COLON})?`,
);
const NAME_FIRST = new RegExp(
  `^(\\[?)(${NAME})(\\]?:?\\s+(?:[-–|] )?)(${STAMP})(:(?!\\d)|$|(?<=[\\])]))`,
);
const NAME_ONLY = new RegExp(`^(${NAME})${COLON}(?=\\S)`);
const NAMED_LINE = new RegExp(`\\n[*_]*${NAME}[*_]*[:：][*_]* ?\\S`, 'g');
const NO_NAME =
  /^(?:notes?|warn(?:ing)?|error|info|debug|tip|example|summary|subject|date|time|from|to|cc|sent|re|sources?|status|title|action(?: items?)?|decision|todo|(?:step|figure|table|chapter|part|section|appendix) .*)$/i;
const PARTICLE = /^(?:van|von|de[nr]?|d[aiu]|la|bin|al)$/;
const WITH_SECONDS = /:\d\d:\d\d/;
const NEARBY = 2000;

/** A recording's clock starts at zero, which tells its times from those of an agenda. */
const isRecording = remembered(({ text }) => {
  const times = text
    .slice(0, 2 * NEARBY)
    .match(/^\W{0,3}\d\d?:\d\d|\d\d?:\d\d(?=[:\d]*(?:[\])]|$))/gm);
  return (
    times !== null &&
    times.length > 1 &&
    times.some(time => /^\W*0?0:/.test(time))
  );
});

function textAround(
  { text }: SourceText,
  offset: number,
  reach: number,
): string {
  return (
    (offset <= reach ? '\n' : '') +
    text.slice(Math.max(0, offset - reach), offset + reach)
  );
}

function speaksAgain(
  source: SourceText,
  offset: number,
  name: string,
): boolean {
  const nearby = textAround(source, offset, NEARBY);
  return [':', '：', '**:', ' (', ' ['].some(
    mark => offsetsOfToken(nearby, name + mark).length > 1,
  );
}

function isName(words: string): boolean {
  return (
    !NO_NAME.test(words) &&
    words
      .split(' ')
      .every(word => !startsInLowerCase(word) || PARTICLE.test(word))
  );
}

function timeFirst(
  source: SourceText,
  offset: number,
  line: string,
): Opening | null {
  const match = TIME_FIRST.exec(line);
  if (!match) {
    return null;
  }
  const [opening, time, name] = match;
  const isSure = time.startsWith('[') || isRecording(source);
  const hasSeconds = WITH_SECONDS.test(time);
  const isSpeaker =
    name !== undefined &&
    (((isSure || hasSeconds) && isName(name)) ||
      (!NO_NAME.test(name) && speaksAgain(source, offset, name)));
  if (!isSure && !isSpeaker && !(hasSeconds && time === line)) {
    return null;
  }
  return {
    speaker: isSpeaker ? name : null,
    edits: [{ start: 0, end: time.length, style: 'aside' }],
    standsAlone: (isSpeaker ? opening : time) === line,
  };
}

function nameFirst(
  source: SourceText,
  offset: number,
  line: string,
): Opening | null {
  const match = NAME_FIRST.exec(line);
  if (!match || !isName(match[2])) {
    return null;
  }
  const [opening, bracket, speaker, gap, time, colon] = match;
  const isBracketed = /^[[(]/.test(time);
  // "Length: 00:45:10" states a time.
  const isValue = gap.includes(':') && !isBracketed;
  const isTurn =
    isRecording(source) ||
    WITH_SECONDS.test(time) ||
    (isBracketed && speaksAgain(source, offset, speaker));
  if (isValue || !isTurn) {
    return null;
  }
  const nameEnd = bracket.length + speaker.length;
  const timeEnd = opening.length - colon.length;
  const edits: Edit[] = [
    { start: 0, end: bracket.length, text: '' },
    { start: nameEnd, end: nameEnd + gap.length, text: ': ' },
    { start: nameEnd + gap.length, end: timeEnd, style: 'aside' },
    { start: timeEnd, end: opening.length, text: '' },
  ];
  return {
    speaker,
    edits: edits.filter(({ start, end }) => start < end),
    standsAlone: opening === line,
  };
}

function nameOnly(
  source: SourceText,
  offset: number,
  line: string,
): Opening | null {
  const name = NAME_ONLY.exec(line)?.[1];
  if (!name || !(isName(name) || NO_NAME.test(name))) {
    return null;
  }
  const isSpeaker =
    !NO_NAME.test(name) &&
    (speaksAgain(source, offset, name) ||
      (textAround(source, offset, NEARBY / 4).match(NAMED_LINE)?.length ?? 0) >
        1);
  return { speaker: isSpeaker ? name : null, edits: [], standsAlone: false };
}

/** The time or label that opens a line, which stands near the offset. A label such as "Note:" names no speaker. */
export function openingOf(
  source: SourceText,
  offset: number,
  line: string,
): Opening | null {
  const head = line.slice(0, 80);
  if (!head.includes(':') && !head.includes('：')) {
    return null;
  }
  const timed = /\d:\d\d/.test(head)
    ? (timeFirst(source, offset, line) ?? nameFirst(source, offset, line))
    : null;
  return timed ?? nameOnly(source, offset, line);
}
