import {
  type BlockParser,
  type InlineContext,
  type InlineParser,
  type Line,
  parser,
  Strikethrough,
  Table,
  TaskList,
} from '@lezer/markdown';

const FOOTNOTE_LABEL = /^\[\^[^\s\]]+\]:[ \t]*/;
const FOOTNOTE_INDENT = 4;
const CALLOUT = /^\[![\w-]+\][+-]?(?![([])/y;
/** Pandoc puts these lines around a division. */
const DIVISION_FENCE = /^:+ *(?:\{[^{}]*\}|[\w-]+)?[ :]*$/;
const BEFORE_BULLET = /\n[ \t]*[-*+•] /y;
const UNMARKED = /[^\\&`<*_[\]!~=%^${\n]+/y;

function endOfMatch(
  pattern: RegExp,
  { text, offset }: InlineContext,
  start: number,
): number {
  pattern.lastIndex = start - offset;
  return pattern.test(text) ? offset + pattern.lastIndex : -1;
}

/** Steps over plain words at once, where the parser would try every rule on each letter. */
const plainWords: InlineParser = {
  name: 'PlainWords',
  before: 'Escape',
  parse(context, _, start) {
    const end = endOfMatch(UNMARKED, context, start);
    const isHardBreak = end > 0 && context.slice(end - 2, end + 1) === '  \n';
    const last = isHardBreak ? end - 2 : end;
    return last > start ? last : -1;
  },
};

/** A node for each match. With the lengths of its two marks given, Markdown is read between them. */
function inline(
  name: string,
  first: string,
  pattern: RegExp,
  marks?: [number, number],
): InlineParser {
  const code = first.charCodeAt(0);
  return {
    name,
    before: 'Escape',
    parse(context, next, start) {
      const end = next === code ? endOfMatch(pattern, context, start) : -1;
      if (end < 0 || !marks) {
        return end < 0 ? -1 : context.addElement(context.elt(name, start, end));
      }
      const [from, to] = [start + marks[0], end - marks[1]];
      return context.addElement(
        context.elt(name, start, end, [
          context.elt('EmphasisMark', start, from),
          ...context.parser.parseInline(context.slice(from, to), from),
          context.elt('EmphasisMark', to, end),
        ]),
      );
    },
  };
}

/** What GitHub, Obsidian and Pandoc add. */
const EXTRAS = [
  inline('NoteMark', '[', /\[\^[^\s[\]]+\]/y),
  inline('WikiLink', '[', /\[\[[^[\]\n]+\]\](?!\()/y),
  inline('Embed', '!', /!\[\[[^[\]\n]+\]\]/y),
  inline('Callout', '[', CALLOUT),
  inline(
    'InlineNote',
    '^',
    /\^\[(?=[^\]]* )(?:[^[\]]|\[[^[\]]*\])+\]/y,
    [2, 1],
  ),
  inline('RaisedDigits', '^', /\^[-+−]?\d+\^/y),
  inline('LoweredDigits', '~', /(?<=[A-Za-z)])~\d+~(?!~)/y),
  inline('BlockId', '^', /(?<=\s)\^(?=\d*[a-z])[a-z\d-]{6,}$/y),
  inline(
    'ShortStrike',
    '~',
    /(?<![^\s(])~[^\s~](?:[^~\n]*[^\s~(/–-])?~(?![^\s.,;:!?)])/y,
    [1, 1],
  ),
  inline(
    'Highlight',
    '=',
    /(?<![\w=])==[^\s=](?:[^=]*[^\s=])?==(?![\w=])/y,
    [2, 2],
  ),
  // CommonMark wants a space beside these marks, which Chinese and Japanese do not have.
  inline(
    'UnspacedStrong',
    '*',
    /\*\*(?:[（「“《][^*\n]*[^*\s]|[^*\s][^*\n]*[。，：；！？）」”》])\*\*(?!\*)(?<=^(?:[^*]*\*\*[^*]*\*\*)+)/y,
    [2, 2],
  ),
  inline(
    'UnspacedEmphasis',
    '_',
    /(?<=[。，、：；！？（「])_[^_\s][^_\n]*_(?!\w)/y,
    [1, 1],
  ),
  inline('PercentComment', '%', /(?<!\d)%%[^]+?%%/y),
  inline(
    'Attributes',
    '{',
    /\{(?:#[a-zA-Z][^{}\n]*|: [^{}\n]+|(?<=[\])`]\{)(?:\.|\w+=")[^{}]+)\}/y,
  ),
  // These stay as they are typed: with its stars read as emphasis, 2*3*4 would be 234.
  inline(
    'Formula',
    '$',
    /\$\$[^$]+\$\$|\$(?=[^$\n]*[\\^_])[^\s\d$](?:[^$\n]*[^\s$])?\$(?!\d)/y,
  ),
  inline(
    'Product',
    '*',
    /(?<=[A-Za-z])\*\*?(?=\d)|(?<=\b[A-Za-z]|[\d)])\*\*?(?=[\d(]|[A-Za-z]\b)/y,
  ),
  inline(
    'BracketsInLink',
    '[',
    /\[[^[\]]*\](?!\()(?=(?:[^[\]]|\[[^[\]]*\]){0,200}\]\()/y,
  ),
  inline('SpecialName', '_', /__[a-z]+__(?=\(|\.[a-z])/y),
];

function footnoteLabel({ text, pos }: Line): string | undefined {
  return text.startsWith('[^', pos)
    ? FOOTNOTE_LABEL.exec(text.slice(pos))?.[0]
    : undefined;
}

const footnote: BlockParser = {
  name: 'Footnote',
  before: 'LinkReference',
  parse(context, line) {
    const label = footnoteLabel(line);
    if (!label) {
      return false;
    }
    const start = context.lineStart + line.pos;
    context.startComposite('Footnote', line.pos);
    context.addElement(
      context.elt('FootnoteLabel', start, start + label.trimEnd().length),
    );
    line.moveBase(line.pos + label.length);
    return null;
  },
  endLeaf: (_, line) => footnoteLabel(line) !== undefined,
};

function isDivisionFence({ text, pos }: Line): boolean {
  return text.startsWith(':::', pos) && DIVISION_FENCE.test(text.slice(pos));
}

const divisionFence: BlockParser = {
  name: 'DivisionFence',
  parse(context, line) {
    if (!isDivisionFence(line)) {
      return false;
    }
    context.nextLine();
    return true;
  },
  endLeaf: (_, line) => isDivisionFence(line),
};

/** A callout's title keeps its line, and so does an item that is indented too far to count as one. */
const meantBreak: InlineParser = {
  name: 'MeantBreak',
  parse(context, _, start) {
    const { text, offset } = context;
    const endsTitle =
      endOfMatch(CALLOUT, context, offset) > 0 &&
      start - offset === text.indexOf('\n');
    return endsTitle || endOfMatch(BEFORE_BULLET, context, start) > 0
      ? context.addElement(context.elt('HardBreak', start, start + 1))
      : -1;
  },
};

function continuesFootnote(_: unknown, line: Line): boolean {
  const indent = line.baseIndent + FOOTNOTE_INDENT;
  if (line.indent >= indent) {
    line.moveBaseColumn(indent);
  }
  return line.indent >= indent || line.next < 0;
}

export const markdownParser = parser.configure([
  Table,
  TaskList,
  Strikethrough,
  {
    defineNodes: [
      ...EXTRAS.map(({ name }) => name),
      { name: 'Footnote', block: true, composite: continuesFootnote },
      'FootnoteLabel',
    ],
    parseInline: [plainWords, ...EXTRAS, meantBreak],
    parseBlock: [footnote, divisionFence],
  },
]);

/** For Markdown that is typed inside an HTML block, as Pandoc and Jekyll allow. */
export const parserInHtml = markdownParser.configure({
  remove: ['HTMLBlock', 'IndentedCode'],
});
