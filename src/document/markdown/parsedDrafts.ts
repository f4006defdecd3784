import type { SyntaxNodeRef } from '@lezer/common';
import type { SourceText, TextRange } from '../../types/document';
import type { BlockKind, InlineStyle } from '../../types/reading';
import { CELL_BREAK, type Draft, KEPT_BREAK } from '../parsing/draft';
import { rewriteAll } from '../reading';
import { lowered, raised } from '../smallDigits';
import { DraftWriter } from './DraftWriter';
import { writeComment, writeEntity, writeHtml, writeTag } from './html';
import { isLink, wikiWords } from './links';
import { markdownParser } from './syntax';

const CONTAINERS: Partial<Record<string, BlockKind>> = {
  ListItem: 'listItem',
  Blockquote: 'quote',
  Footnote: 'footnote',
};
/** Prose and HTML take their kind from their container. */
const LEAVES: Partial<Record<string, BlockKind | 'prose' | 'html'>> = {
  Paragraph: 'prose',
  Task: 'prose',
  HTMLBlock: 'html',
  CommentBlock: 'html',
  ProcessingInstructionBlock: 'html',
  FencedCode: 'code',
  CodeBlock: 'code',
  TableHeader: 'tableRow',
  TableRow: 'tableRow',
  LinkReference: 'aside',
  HorizontalRule: 'aside',
  ...Object.fromEntries(
    markdownParser.nodeSet.types
      .filter(({ name }) => name.includes('Heading'))
      .map(({ name }) => [name, 'heading']),
  ),
};
const STYLES: Partial<Record<string, InlineStyle>> = {
  Emphasis: 'emphasis',
  StrongEmphasis: 'strong',
  Highlight: 'strong',
  TableHeader: 'strong',
  InlineCode: 'code',
  Autolink: 'link',
  Strikethrough: 'struck',
  ShortStrike: 'struck',
};

/** Reads a syntax tree whose offsets lie `shift` before those of the stored text. */
class TreeReader {
  readonly writer: DraftWriter;
  private readonly containers: BlockKind[] = [];
  /** Of the links that are open, with null for brackets that are only text. */
  private readonly links: (TextRange | null)[] = [];
  private leaf: (TextRange & { content: string }) | null = null;

  constructor(
    private readonly source: SourceText,
    private readonly shift: number,
    start: number,
  ) {
    this.writer = new DraftWriter(source.text, start);
  }

  enter(node: SyntaxNodeRef): boolean {
    const { name } = node;
    const range = { start: node.from + this.shift, end: node.to + this.shift };
    this.passText(range.start);
    const [container, content, style] = [
      CONTAINERS[name],
      LEAVES[name],
      STYLES[name],
    ];
    if (container) {
      this.containers.push(container);
    } else if (content) {
      this.leaf = { start: range.start, end: range.end, content };
      if (content === 'prose' || content === 'html') {
        this.startProse();
      } else {
        this.writer.startBlock(
          content,
          content === 'heading' ? Number(name.slice(-1)) : 0,
        );
      }
    }
    if (style) {
      this.writer.setStyle(style, true);
    }
    // What starts before the writer does belongs to the lead-in.
    return range.start < this.writer.offset || this.write(node, range);
  }

  leave({ name, to }: SyntaxNodeRef): void {
    this.passText(to + this.shift);
    const style = STYLES[name];
    if (style) {
      this.writer.setStyle(style, false);
    }
    if (CONTAINERS[name]) {
      this.containers.pop();
      this.writer.marker = null;
    } else if (LEAVES[name]) {
      this.leaf = null;
      this.writer.startBlock('paragraph');
    } else if (name === 'Link' && this.links.pop()) {
      this.writer.setStyle('link', false);
    } else if (name === 'InlineNote') {
      this.startProse();
    }
  }

  private startProse(): void {
    const kind = this.containers[this.containers.length - 1] ?? 'paragraph';
    const depth = this.containers.filter(other => other === kind).length;
    this.writer.startBlock(kind, kind === 'footnote' ? 0 : depth);
  }

  /** Deals with the text between nodes. */
  private passText(end: number): void {
    const { writer, leaf } = this;
    if (!leaf || leaf.content === 'code') {
      writer.hide(end);
    } else if (leaf.content === 'html' && end > writer.offset) {
      writeHtml(writer, end);
    } else {
      writer.show(end);
    }
  }

  /** The bars at a row's two ends part no cells. */
  private writeBar({ start, end }: TextRange): void {
    const { writer, leaf } = this;
    if (leaf && start > leaf.start && writer.text.slice(end, leaf.end).trim()) {
      writer.replace(end, CELL_BREAK);
    }
  }

  /** Returns whether the node's children are still to be read. */
  private write(node: SyntaxNodeRef, range: TextRange): boolean {
    const { writer } = this;
    const { start, end } = range;
    const inner = (before: number, after: number) => ({
      start: start + before,
      end: end - after,
    });
    const typed = (before = 0, after = 0) =>
      writer.text.slice(start + before, end - after);
    switch (node.name) {
      case 'EmphasisMark':
      case 'CodeMark':
      case 'HeaderMark':
      case 'QuoteMark':
      case 'StrikethroughMark':
      case 'Attributes':
      case 'BlockId':
        break;
      case 'Link':
        this.links.push(isLink(this.source, range) ? range : null);
        if (this.links.at(-1)) {
          writer.setStyle('link', true);
        }
        return true;
      case 'LinkMark': {
        const link =
          typed() === '<' || typed() === '>' ? range : this.links.at(-1);
        if (!link) {
          return true;
        }
        writer.hide(start > link.start ? link.end : end);
        break;
      }
      case 'ListMark':
        writer.marker = end - start > 1 ? typed() : '•';
        break;
      case 'TaskMarker':
        writer.marker = typed() === '[ ]' ? '☐' : '☑';
        break;
      case 'FootnoteLabel':
        writer.marker = typed(2, 2);
        break;
      case 'TableDelimiter':
        this.writeBar(range);
        break;
      case 'CodeText':
        writer.show(end);
        break;
      case 'LinkReference':
        writer.show(end);
        return true;
      case 'HorizontalRule':
        writer.replace(end, '* * *');
        return true;
      case 'Escape':
        writer.showOnly(inner(1, 0), end);
        break;
      case 'Entity':
        writeEntity(writer, end);
        break;
      case 'HardBreak':
        writer.replace(end, KEPT_BREAK);
        break;
      case 'HTMLTag':
        writeTag(writer, end);
        break;
      case 'Comment':
        writeComment(writer, end);
        break;
      case 'PercentComment':
        writer.showOnly(inner(2, 2), end, 'aside');
        break;
      case 'Image': {
        const close = node.node.getChildren('LinkMark')[1].from + this.shift;
        if (isLink(this.source, inner(1, 0))) {
          writer.picture(end, { start: start + 2, end: close });
        }
        writer.show(end);
        break;
      }
      case 'WikiLink':
        writer.showOnly(wikiWords(writer.text, range), end, 'link');
        break;
      case 'Embed': {
        const name = { start: start + 3, end: start + typed().search(/[|\]]/) };
        if (/\.(?:png|jpe?g|gif|webp|svg|bmp|avif)\b/i.test(typed())) {
          writer.picture(end, name);
        }
        writer.showOnly(name, end, 'aside');
        break;
      }
      case 'NoteMark':
        writer.replace(
          end,
          /\D/.test(typed(2, 1)) ? `[${typed(2)}` : raised(typed(2, 1)),
          'noteMark',
        );
        break;
      case 'InlineNote':
        writer.startBlock('footnote');
        writer.marker = '*';
        return true;
      case 'RaisedDigits':
        writer.replace(end, raised(typed(1, 1)));
        break;
      case 'LoweredDigits':
        writer.replace(end, lowered(typed(1, 1)));
        break;
      case 'Callout':
        writer.showOnly(
          { start: start + 2, end: start + typed().indexOf(']') },
          end,
          'aside',
        );
        break;
      default:
        return true;
    }
    writer.hide(end);
    return false;
  }
}

/** Parses the range as if `leadIn` stood before it, which puts the parser in the right state. */
export function parsedDrafts(
  source: SourceText,
  { start, end }: TextRange,
  leadIn = '',
): Draft[] {
  const reader = new TreeReader(source, start - leadIn.length, start);
  markdownParser.parse(leadIn + source.text.slice(start, end)).iterate({
    enter: node => reader.enter(node),
    leave: node => reader.leave(node),
  });
  // In a table, a bar is escaped even inside code.
  return reader.writer.finish().map(draft =>
    draft.kind === 'tableRow'
      ? {
          ...draft,
          reading: rewriteAll(draft.reading, /\\(?=\|)/g, { text: '' }),
        }
      : draft,
  );
}
