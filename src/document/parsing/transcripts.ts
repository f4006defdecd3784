import type { SourceText, TextRange } from '../../types/document';
import type { Reading } from '../../types/reading';
import {
  extentOf,
  readingOf,
  rewrite,
  rewriteAll,
  sliceReading,
  spanOf,
  swapped,
} from '../reading';
import { endsInStop, leadsOn } from '../sentenceBreaks';
import { type Draft, draftOf, KEPT_BREAK, splitRange, trimmed } from './draft';
import { type Opening, openingOf } from './turnOpenings';

/** Of a WebVTT or SRT cue. */
const CUE_TIMES = /^\d[\d:.,]+ ?--> ?\d[\d:.,]+(?: +\w+:\S+)*$/;
const CUE_NAME = /^\S*\d\S*$/;
const CUE_VOICE = /^<v(?:\.\S+)? ([^<>]+)> ?/;
const CUE_TAG = /<\/?(?:[cibuv]|font|lang)\b[^<>]*>|<\d[\d:.]+>|\{\\an\d\}/g;
const WEBVTT_ASIDE = /^(?:WEBVTT|NOTE|STYLE|REGION)\b/;
const TIME_IN_LINE = /\[\d\d?:\d\d:\d\d(?:\.\d+)?\]/g;

const SHORT_LINE = 30;

/** Some lines of a draft: a time by itself, or what one speaker says. */
interface Part extends TextRange {
  isTime: boolean;
  opening: Opening | null;
  /** It has a name and no words yet. */
  awaitsWords: boolean;
}

/** Wrapping can put "Name:" at a line's start in the middle of a sentence. */
function opensTurn(
  opening: Opening,
  above: string,
  aboveOpensTurn: boolean,
): boolean {
  return (
    opening.edits.length > 0 ||
    endsInStop(above) ||
    (aboveOpensTurn && opening.speaker !== null) ||
    (!leadsOn(above) && (aboveOpensTurn || above.length < SHORT_LINE))
  );
}

function partsOf(source: SourceText, reading: Reading): Part[] {
  const text = reading.text.split(KEPT_BREAK).join('\n');
  const lines = splitRange(text, { start: 0, end: text.length }, '\n').map(
    line => trimmed(text, line),
  );
  const texts = lines.map(({ start, end }) => text.slice(start, end));
  const parts: Part[] = [];
  lines.forEach(({ start, end }, i) => {
    const line = texts[i];
    const last = parts[parts.length - 1];
    const isCueHead =
      CUE_TIMES.test(line) ||
      (CUE_TIMES.test(texts[i + 1] ?? '') && (i === 0 || CUE_NAME.test(line)));
    const opening = isCueHead
      ? null
      : openingOf(source, reading.spans[0].start + start, line);
    const isTime =
      isCueHead ||
      (opening !== null && opening.standsAlone && !opening.speaker);
    const startsPart =
      i === 0 ||
      isTime !== last.isTime ||
      last.awaitsWords ||
      (opening &&
        !isTime &&
        (reading.text[start - 1] === KEPT_BREAK ||
          opensTurn(opening, texts[i - 1], last.opening !== null)));
    if (startsPart) {
      parts.push({
        start,
        end,
        isTime,
        opening,
        awaitsWords: !isTime && Boolean(opening?.standsAlone),
      });
    } else {
      last.end = end;
    }
  });
  return parts;
}

function asCue(draft: Draft): Draft {
  const voice = CUE_VOICE.exec(draft.reading.text);
  const nameEnd = voice?.[0].indexOf('>') ?? 0;
  const named = rewrite(
    draft.reading,
    voice
      ? [
          { start: 0, end: nameEnd - voice[1].length, text: '' },
          { start: nameEnd, end: voice[0].length, text: ': ' },
        ]
      : [],
  );
  const { spans } = swapped(
    rewriteAll(named, CUE_TAG, { text: '' }),
    KEPT_BREAK,
    '\n',
  );
  const speaker = voice?.[1] ?? draft.turn?.speaker ?? null;
  return { ...draftOf('paragraph', spans), turn: { speaker, isCue: true } };
}

function draftOfPart(draft: Draft, part: Part, isFirst: boolean): Draft {
  const lines = sliceReading(draft.reading, part);
  if (part.isTime) {
    return draftOf('aside', swapped(lines, KEPT_BREAK, '\n').spans);
  }
  const { opening } = part;
  const opened = rewrite(lines, opening?.edits ?? []);
  return {
    kind: draft.kind,
    level: draft.level,
    marker: isFirst ? draft.marker : null,
    reading: opened.text.includes('[', 1)
      ? rewriteAll(opened, TIME_IN_LINE, { style: 'aside' })
      : opened,
    turn: opening && {
      speaker: opening.speaker,
      isCue: Boolean(opening.isCue),
    },
  };
}

function withWords(name: Draft, words: Draft): Draft {
  const { end } = extentOf(name.reading.spans);
  const spans = [
    ...name.reading.spans,
    spanOf({ start: end, end }, ' '),
    ...words.reading.spans,
  ];
  return { ...name, kind: 'paragraph', level: 0, reading: readingOf(spans) };
}

/** Gives each turn of a transcript a block and a speaker, and sets its times aside. Other drafts pass through. */
export function withTurns(source: SourceText, drafts: Draft[]): Draft[] {
  const isWebVtt = source.text.startsWith('WEBVTT');
  const result: Draft[] = [];
  let above: Part | null = null;
  const add = (draft: Draft, part: Part | null) => {
    const isWords = draft.kind === 'paragraph';
    if (above?.awaitsWords && isWords && !part?.opening?.edits.length) {
      result.push(withWords(result.pop() ?? draft, draft));
    } else {
      result.push(above?.isTime && isWords ? asCue(draft) : draft);
    }
    above = part;
  };
  drafts.forEach(draft => {
    const { kind, reading } = draft;
    const isProse =
      kind === 'paragraph' || kind === 'listItem' || kind === 'quote';
    if (
      isWebVtt &&
      WEBVTT_ASIDE.test(reading.text) &&
      !reading.text.includes('-->')
    ) {
      add(draftOf('aside', reading.spans), null);
    } else if (
      isProse &&
      (reading.text.includes(':') || reading.text.includes('：'))
    ) {
      partsOf(source, reading).forEach((part, i) =>
        add(draftOfPart(draft, part, i === 0), part),
      );
    } else {
      add(draft, null);
    }
  });
  return result;
}
