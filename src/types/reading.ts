import type { TextRange } from './document';

export type InlineStyle =
  'strong' | 'emphasis' | 'code' | 'link' | 'struck' | 'noteMark' | 'aside';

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

/** Blocks tile the stored text, and none crosses a page's edge. */
export interface Block extends TextRange, Reading {
  kind: BlockKind;
  /** Of a heading, or how deep a list item or quote lies, from 1. Otherwise 0. */
  level: number;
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
