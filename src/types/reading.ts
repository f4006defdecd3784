import type { TextRange } from './document';

/** `struck`, `noteMark` and `aside` are in no sentence. `cellEdge` is the bar between a row's cells. */
export type InlineStyle =
  | 'strong'
  | 'emphasis'
  | 'code'
  | 'link'
  | 'struck'
  | 'noteMark'
  | 'aside'
  | 'cellEdge';

/**
 * What a stretch of the stored text reads as. When `text` is as long as the
 * range their offsets map one to one; otherwise all of it stands for the whole range.
 */
export interface Span extends TextRange {
  text: string;
  styles: readonly InlineStyle[];
}

/** Text as it reads: its spans' texts joined. Hidden marks have no span. */
export interface Reading {
  text: string;
  spans: Span[];
}

export type BlockKind =
  | 'heading'
  | 'paragraph'
  | 'listItem'
  | 'quote'
  | 'code'
  | 'tableRow'
  | 'footnote'
  | 'aside';

/** Blocks tile the stored text, and none crosses a page's edge. A stretch with nothing to show is an empty aside. */
export interface Block extends TextRange, Reading {
  kind: BlockKind;
  /** Of a heading, or how deep a list item or quote lies, from 1. Otherwise 0. */
  level: number;
  /** A list item's bullet, number or tick box, or a footnote's label. It is not in `text`. */
  marker: string | null;
  /** It is the rest of the block before it, which was too long to read in one go. */
  continues: boolean;
  direction: 'ltr' | 'rtl';
}

/** Its range can hold asides, footnotes and struck words, which its spans pass over. */
export interface Sentence extends TextRange, Reading {
  kind: Exclude<BlockKind, 'aside'>;
  /** In a transcript, who says it. Only a turn's first sentence has the name in its text. */
  speaker: string | null;
}

export interface Heading extends TextRange {
  text: string;
  level: number;
}
