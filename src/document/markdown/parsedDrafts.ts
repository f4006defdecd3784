import type { SyntaxNodeRef } from '@lezer/common';
import type { SourceText, TextRange } from '../../types/document';
import type { BlockKind, InlineStyle } from '../../types/reading';
import { CELL_BREAK, type Draft } from '../parsing/draft';
import { rewriteAll } from '../reading';
import { DraftWriter } from './DraftWriter';
import { writeHtml } from './html';
import { isLink } from './links';
import { writeMark } from './marks';
import { markdownParser, parserInHtml } from './syntax';

/** Lezer sees no table if its rule has trailing spaces. Moved inside the last bar, they keep every offset. */
const SPACES_AFTER_TABLE_RULE = /(-:? ?)\|([ \t]+)$/gm;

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
  UnspacedEmphasis: 'emphasis',
  UnspacedStrong: 'strong',
  Highlight: 'strong',
  TableHeader: 'strong',
  InlineCode: 'code',
  Autolink: 'link',
  Strikethrough: 'struck',
  ShortStrike: 'struck',
};

const HOLDS_MARKDOWN = /^(?![^]*<(?:pre|code|script|style))[^]*?(?:\]\(|\*\*)/i;

/** Turns the parser's tree into drafts. */
class TreeReader {
  readonly writer: DraftWriter;
  private readonly containers: BlockKind[] = [];
  /** Of the links that are open, with null for brackets that are only text. */
  private readonly links: (TextRange | null)[] = [];
  private leaf: (TextRange & { content: string }) | null = null;

  /** How far the offsets of the tree being read lie before those of the stored text. */
  private shift = 0;

  constructor(
    private readonly source: SourceText,
    start: number,
  ) {
    this.writer = new DraftWriter(source.text, start);
  }

  read(
    { start, end }: TextRange,
    leadIn: string,
    parser = markdownParser,
  ): void {
    const outerShift = this.shift;
    this.shift = start - leadIn.length;
    const text = leadIn + this.source.text.slice(start, end);
    parser.parse(text.replace(SPACES_AFTER_TABLE_RULE, '$1$2|')).iterate({
      enter: node => this.enter(node),
      leave: node => this.leave(node),
    });
    this.shift = outerShift;
  }

  private enter(node: SyntaxNodeRef): boolean {
    const { name } = node;
    const range = { start: node.from + this.shift, end: node.to + this.shift };
    this.passText(range.start);
    if (
      name === 'HTMLBlock' &&
      !this.containers.includes('quote') &&
      HOLDS_MARKDOWN.test(this.source.text.slice(range.start, range.end))
    ) {
      this.read(range, '', parserInHtml);
      return false;
    }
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

  private leave({ name, to }: SyntaxNodeRef): void {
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
    switch (node.name) {
      case 'Link':
        this.links.push(isLink(this.source, range) ? range : null);
        if (this.links.at(-1)) {
          writer.setStyle('link', true);
        }
        return true;
      case 'LinkMark': {
        const link = '<>'.includes(writer.text[start])
          ? range
          : this.links.at(-1);
        if (!link) {
          return true;
        }
        writer.hide(start > link.start ? link.end : end);
        break;
      }
      case 'TableDelimiter':
        this.writeBar(range);
        break;
      case 'LinkReference':
        writer.show(end);
        return true;
      case 'HorizontalRule':
        writer.replace(end, '* * *');
        return true;
      case 'Image': {
        const close = node.node.getChildren('LinkMark')[1].from + this.shift;
        if (isLink(this.source, { start: start + 1, end })) {
          writer.picture(end, { start: start + 2, end: close });
        }
        writer.show(end);
        break;
      }
      case 'InlineNote':
        writer.startBlock('footnote');
        writer.marker = '*';
        return true;
      default:
        return !writeMark(writer, node.name, range);
    }
    writer.hide(end);
    return false;
  }
}

/** Parses the range as if `leadIn` stood before it, which puts the parser in the right state. */
export function parsedDrafts(
  source: SourceText,
  range: TextRange,
  leadIn = '',
): Draft[] {
  const reader = new TreeReader(source, range.start);
  reader.read(range, leadIn);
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
