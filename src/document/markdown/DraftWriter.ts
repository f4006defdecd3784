import type { TextRange } from '../../types/document';
import type { BlockKind, InlineStyle, Span } from '../../types/reading';
import { type Draft, draftOf } from '../parsing/draft';
import { pictureSpans } from '../parsing/imageData';
import { PLAIN, spanOf } from '../reading';

/** Moves through stored text, and shows, hides or replaces each stretch of it. */
export class DraftWriter {
  kind: BlockKind = 'paragraph';
  level = 0;
  /** For the next block that has any text. */
  marker: string | null = null;
  private styles = PLAIN;
  private spans: Span[] = [];
  private readonly drafts: Draft[] = [];

  constructor(
    readonly text: string,
    public offset: number,
  ) {}

  show(end: number, style?: InlineStyle): void {
    if (end > this.offset) {
      this.replace(end, this.text.slice(this.offset, end), style);
    }
  }

  hide(end: number): void {
    if (end > this.offset) {
      this.offset = end;
    }
  }

  replace(end: number, text: string, style?: InlineStyle): void {
    this.spans.push(
      spanOf(
        { start: this.offset, end },
        text,
        style ? [...this.styles, style] : this.styles,
      ),
    );
    this.offset = end;
  }

  /** Shows a part of the text up to `end`, and hides the marks around it. */
  showOnly(part: TextRange, end: number, style?: InlineStyle): void {
    this.hide(part.start);
    this.show(part.end, style);
    this.hide(end);
  }

  picture(end: number, description?: TextRange): void {
    this.spans.push(
      ...pictureSpans(this.text, { start: this.offset, end }, description),
    );
    this.offset = end;
  }

  setStyle(style: InlineStyle, isOn: boolean): void {
    const index = this.styles.lastIndexOf(style);
    this.styles = isOn
      ? [...this.styles, style]
      : this.styles.filter((_, i) => i !== index);
  }

  /** Ends the block so far. A style that was left open ends with it. */
  startBlock(kind: BlockKind, level = 0): void {
    const written = this.spans.filter(span => span.text.trim() !== '');
    if (written.length > 0) {
      const isAside =
        this.kind === 'paragraph' &&
        written.every(span => span.styles.includes('aside'));
      this.drafts.push(
        draftOf(
          isAside ? 'aside' : this.kind,
          this.spans,
          this.level,
          this.marker,
        ),
      );
      this.marker = null;
    }
    this.kind = kind;
    this.level = level;
    this.spans = [];
    this.styles = PLAIN;
  }

  finish(): Draft[] {
    this.startBlock('paragraph');
    return this.drafts;
  }
}
