import type { SourceText } from '../../types/document';

import type { Edit } from '../reading';
import { remembered } from '../remembered';
import { startsInLowerCase } from '../sentenceBreaks';

/** How a line of a transcript starts. */
export interface Opening {
  speaker: string | null;
  /** They set its time aside, and leave a name as "Name: ". */
  edits: Edit[];
  /** The words follow on the next line. */
  standsAlone: boolean;
  /** Its time is a recording's, and may fall in the middle of a sentence. */
  isCue?: boolean;
}

const LETTERS = 'a-zA-ZÀ-\\u1FFF\\u3040-\\uD7FF';
const WORD = `[${LETTERS}\\d_.'’-]`;
const NAME = `[${LETTERS}]${WORD}{0,20}(?:,? ${WORD}{1,20}){0,3}?(?: \\([^()\\d]{1,30}\\))?`;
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
const WHOLE_NAME = new RegExp(`^${NAME}$`);
const LONGEST_NAME = 60;
const NO_NAME =
  /^(?:notes?|warn(?:ing)?|error|info|debug|tip|example|summary|subject|date|time|from|to|cc|sent|re|sources?|status|title|action(?: items?)?|decision|todo|(?:step|figure|table|chapter|part|section|appendix) .*)$/i;
const PARTICLE = /^(?:van|von|de[nr]?|d[aiu]|la|bin|al)$/;
const WITH_SECONDS = /:\d\d:\d\d/;
const TIME_AT_AN_END =
  /^\W{0,3}\d\d?:\d\d|\d(?<![\d:].|: .)\d?:\d\d(?=[:\d]*(?:[\])]|$))/gm;
const TIME_ENDS_LINE = /:\d\d[\])]?:? *(?:\n|$)/g;
/** Results and timetables have a time on line after line, where a transcript has words between. */
const LIST_OF_TIMES = /:\d\d[\])]? *\n\s*.*\d:\d\d[\])]? *(?:\n|$)/;
const NEARBY = 2000;
const CONVERSATION = 4000;

/** A recording's clock starts at zero, which tells its times from those of an agenda. */
const isRecording = remembered(({ text }) => {
  const times = text.slice(0, 2 * NEARBY).match(TIME_AT_AN_END) ?? [];
  return (
    times.length > 1 && times.slice(0, 2).some(time => /^\W*0?0:/.test(time))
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
  return [':', '：', '**:', ' (', ' ['].some(mark =>
    nearby.includes(name + mark, nearby.indexOf(name + mark) + 1),
  );
}

/** What stands before the colon in "Label: words". */
function labelOf(line: string): string | null {
  const head = line.slice(0, LONGEST_NAME);
  const colon = head.includes('：') ? head.indexOf('：') : head.indexOf(':');
  const label =
    colon > 0 &&
    (head[colon] === '：' ? line.length > colon + 1 : line[colon + 1] <= ' ') &&
    head.slice(0, colon).trimEnd();
  return label && WHOLE_NAME.test(label) ? label : null;
}

/** Lines around here start with names, and not with the labels of a form or a mail, which come once each. */
const isConversation = remembered((source, region) => {
  const labels = textAround(source, (region + 0.5) * CONVERSATION, CONVERSATION)
    .split('\n')
    .filter(line => line.includes(':') || line.includes('：'))
    .flatMap(
      line => labelOf(line[0] === '*' ? line.replaceAll('*', '') : line) ?? [],
    );
  const names = labels.filter(isName);
  return (
    names.length > 1 &&
    (!labels.some(label => NO_NAME.test(label)) ||
      new Set(names).size < names.length)
  );
});

function isName(words: string): boolean {
  return (
    !NO_NAME.test(words) &&
    words
      .split(' ')
      .every(word => !startsInLowerCase(word) || PARTICLE.test(word))
  );
}

function isAmongListedTimes(source: SourceText, offset: number): boolean {
  const lines = textAround(source, offset, 2 * LONGEST_NAME);
  const isCut = offset + 2 * LONGEST_NAME < source.text.length;
  return LIST_OF_TIMES.test(isCut ? `${lines}…` : lines);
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
    isCue: !isSpeaker && isRecording(source),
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
    (WITH_SECONDS.test(time) &&
      (opening === line
        ? (textAround(source, offset, NEARBY).match(TIME_ENDS_LINE)?.length ??
            0) > 1
        : (gap + colon).includes(':'))) ||
    (isBracketed && speaksAgain(source, offset, `\n${speaker}`));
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
  const name = labelOf(line);
  if (!name || NO_NAME.test(name)) {
    return name && !startsInLowerCase(name)
      ? { speaker: null, edits: [], standsAlone: false }
      : null;
  }
  // A nickname in lower case must start another line too.
  const isSpeaker = isName(name)
    ? speaksAgain(source, offset, name) ||
      isConversation(source, Math.floor(offset / CONVERSATION))
    : !name.includes(' ') && speaksAgain(source, offset, `\n${name}`);
  return isSpeaker || isName(name)
    ? { speaker: isSpeaker ? name : null, edits: [], standsAlone: false }
    : null;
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
  return timed?.standsAlone && isAmongListedTimes(source, offset)
    ? null
    : (timed ?? nameOnly(source, offset, line));
}
