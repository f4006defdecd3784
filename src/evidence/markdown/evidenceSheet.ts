import {
  CLIP_STATUS_LABELS,
  NO_TOPIC,
  SHEET_TITLE,
} from '../../constants/messages/clips';
import type { Clip } from '../../types/clip';
import { groupedByTopic } from '../clips/boardFilter';
import { quoteAsRead } from '../clips/quoteAsRead';
import { escapedLines, heading, inline, joinBlocks } from './escape';

const HASH_DIGITS = 12;

/** The day on the user's own clock, as 2027-01-07. */
function localDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function sourceLine(clip: Clip): string {
  const parts = [
    inline(clip.documentTitle),
    ...(clip.page === null ? [] : [`p. ${clip.page}`]),
    `chars ${clip.start}–${clip.end}`,
    `hash ${clip.sourceHash.slice(0, HASH_DIGITS)}`,
  ];
  return `— ${parts.join(', ')}`;
}

function entry(clip: Clip): string[] {
  const note = clip.note.trim();
  return [
    escapedLines(quoteAsRead(clip))
      .map(line => (line === '' ? '>' : `> ${line}`))
      .join('\n'),
    sourceLine(clip),
    // Two spaces keep the line breaks that the user typed.
    note && escapedLines(`Note: ${note}`).join('  \n'),
    `Status: ${CLIP_STATUS_LABELS[clip.status]}`,
  ];
}

export function evidenceSheet(clips: Clip[], now: Date): string {
  const groups = groupedByTopic(clips).flatMap(([topic, group]) => [
    heading(2, topic || NO_TOPIC),
    ...group.flatMap(entry),
  ]);
  return joinBlocks([
    heading(1, SHEET_TITLE),
    `Exported ${localDate(now)}`,
    ...groups,
  ]);
}
