import { runsOf } from '../offsets';
import {
  endsWith,
  isLegible,
  type Line,
  setRole,
  shorten,
  UNWRAPPED_WIDTH,
} from './lines';
import { hasWideGap, isDrawn, markTables, RULE } from './tables';

const UNDERLINE = /^(?:={3,}|-{3,}|~{3,})$/;
/** It keeps its signs, since only Markdown hides them. */
const HASH_HEADING = /^(#{1,6}) +[^\sa-z\d]/;
const FENCE = /^```[\w+-]*$/;
const CODE_END = /(?:\{|^\}.?|\w\([^ ]{3,}\);|\(\);)$/;
const OPENS_LIKE_CODE = /^(?![A-Z][a-z]+ |[\d.]+ ).{0,80}(?:[=<>{}$#]|\w[([_])/;
const FULL_STOP = /[a-z)]\.(?:$| +[A-Z])/;
const CODE_INDENT = /^(?: {4}| *\t)/;
const ENCODED = /^(?=.*[a-z])(?=.*[A-Z])[A-Za-z\d+/]{60,}={0,2}$/;
const TIMED =
  /^\W?\d\d?:\d\d\S*\s+(?:-->|From |[^\s:][^:]{0,30}:\s)|^[^\d\s]+(?: \S+){0,3} +\d\d?:\d\d(?::\d\d)?$/;
const QUOTE_MARKS = /^>(?: ?>)*(?: +|$)/;
const FIGURES = /(?: [-–]?[\d.,]*\d%?| [-–]){3}$/;

/** In a mail, ">" marks what is quoted. Elsewhere it means "more than", and stays. */
export function markMailQuotes(lines: Line[]): void {
  const isMarked = (line: Line) =>
    line.text[0] === '>' && QUOTE_MARKS.test(line.text);
  if (!lines.some(isMarked)) {
    return;
  }
  let above: Line | undefined;
  runsOf(
    lines,
    (line, last) => isMarked(line) && isMarked(last) && !line.standsApart,
  ).forEach(run => {
    const words = isMarked(run[0])
      ? run.map(line => line.text.replace(QUOTE_MARKS, ''))
      : [];
    const wraps = words.some(
      (text, i) =>
        /^[A-Z].{30,}[^.!?]$/.test(text) &&
        /^[A-Za-z]/.test(words[i + 1] ?? ''),
    );
    if (
      words.length > 0 &&
      (wraps ||
        (words.length > 1 && words.includes('')) ||
        above?.text.endsWith('wrote:'))
    ) {
      run.forEach((line, i) => {
        const marks = line.text.slice(0, line.text.length - words[i].length);
        shorten(line, marks.length);
        line.role = words[i] ? 'quote' : 'rule';
        line.level = marks.split('>').length - 1;
      });
    }
    above = run[run.length - 1];
  });
}

/** Prose is indented too, in specifications and under list items, but it has sentences. */
function isIndentedCode(group: Line[]): boolean {
  const [first] = group;
  if (first.opensItem || !group.every(line => CODE_INDENT.test(line.indent))) {
    return false;
  }
  const isNested =
    new Set(group.map(line => line.indent)).size > 2 &&
    group.every(line => line.startsLow || !line.opensItem);
  return (
    (first.startsLow || OPENS_LIKE_CODE.test(first.text)) &&
    !/^(?:https?:|www\.)/.test(first.text) &&
    (isNested || !group.some(line => FULL_STOP.test(line.text)))
  );
}

/** Its spacing carries meaning, though it has no columns. */
function isDiagram(group: Line[]): boolean {
  const laidOut = group.filter(
    line =>
      line.role === 'rule' ||
      line.text[0] === '|' ||
      hasWideGap(line) ||
      (line.width < 30 && isDrawn(line)),
  );
  return (
    laidOut.some(line => line.role !== 'rule') &&
    laidOut.length > group.length / 2 &&
    group[0].width < UNWRAPPED_WIDTH
  );
}

/** A box around one line is a picture, where a frame around several is a table. */
function isBoxDrawing(group: Line[]): boolean {
  return (
    group.some(line => line.role === 'rule' && line.text.includes('+')) &&
    group.filter(line => line.role !== 'rule' && /\w.*\|.*\w/.test(line.text))
      .length < 2
  );
}

function markHeading(group: Line[]): void {
  const [title, underline] = group[0].role === 'rule' ? group.slice(1) : group;
  if (
    underline &&
    title.role === 'paragraph' &&
    UNDERLINE.test(underline.text) &&
    title.width <= 80 &&
    !hasWideGap(title)
  ) {
    title.role = 'heading';
    title.level = '=-~'.indexOf(underline.text[0]) + 1;
  }
  group.forEach(line => {
    const level =
      line.text[0] === '#'
        ? (HASH_HEADING.exec(line.text)?.[1].length ?? 0)
        : 0;
    if (
      level > (line.standsApart ? 0 : 1) &&
      line.role === 'paragraph' &&
      !line.isFinished &&
      line.width <= 80
    ) {
      line.role = 'heading';
      line.level = level;
    }
  });
}

/** Most of a text is, and is spared the other tests. */
function isPlainProse({ text }: Line): boolean {
  return (
    (text.includes(' ') || text.length < 60) &&
    !'{};-=_*#~+:/\\'.includes(text[text.length - 1]) &&
    !text.includes('   ') &&
    !text.includes('|') &&
    !text.includes('\t') &&
    !'}/\\^'.includes(text[0]) &&
    (text[0] < '\u2500' || text[0] > '\u257F')
  );
}

function markGroup(text: string, group: Line[]): void {
  if (
    group.length > 2 &&
    group
      .slice(0, -1)
      .every(line => !line.text.includes(' ') && ENCODED.test(line.text))
  ) {
    setRole(
      group.filter(line => !line.text.includes(' ')),
      'aside',
    );
    return;
  }
  setRole(
    group.filter(line => RULE.test(line.text)),
    group.length > 1 ? 'rule' : 'aside',
  );
  markHeading(group);
  const untimed = group.filter(
    line => !line.text.includes(':') || !TIMED.test(line.text),
  );
  const candidates =
    untimed.length === 0 && group.length > 1 && group.every(hasWideGap)
      ? group
      : untimed;
  if (!isBoxDrawing(group)) {
    markTables(text, candidates);
  }
  if (
    candidates.length > 0 &&
    candidates.every(
      line => line.role === 'paragraph' || line.role === 'rule',
    ) &&
    (isDiagram(candidates) || isIndentedCode(group))
  ) {
    setRole(group, 'code');
  }
  setRole(
    group.filter(
      line =>
        '{};,'.includes(line.text.slice(-1)) &&
        line.width < UNWRAPPED_WIDTH &&
        endsWith(CODE_END, line),
    ),
    'code',
  );
}

/** Finds the headings, tables and code of a text file by their marks and spacing. */
export function markTypedRoles(text: string, lines: Line[]): void {
  const fences = lines.flatMap((line, i) =>
    line.text[0] === '`' && FENCE.test(line.text) ? i : [],
  );
  for (let i = 0; i + 1 < fences.length; i++) {
    if (
      !lines[fences[i] + 1].standsApart &&
      lines[fences[i + 1]].text === '```'
    ) {
      setRole(lines.slice(fences[i], fences[++i] + 1), 'code');
    }
  }
  runsOf(lines, (line, above) => !line.standsApart && line.role === above.role)
    .filter(
      group =>
        group[0].role === 'paragraph' &&
        (!group.every(isPlainProse) ||
          (group[0].indent !== '' && isIndentedCode(group))),
    )
    .forEach(group => markGroup(text, group));
}

/** A PDF's text keeps no marks, indents or type sizes. Only rows of figures stand out, and their cells do not. */
export function markPrintedRoles(lines: Line[]): void {
  setRole(
    lines.filter(
      ({ text }) => text[0] > '\uD800' && text.length > 1 && !isLegible(text),
    ),
    'aside',
  );
  setRole(
    lines.filter(
      line =>
        line.role === 'paragraph' &&
        line.text.slice(-1) < 'A' &&
        endsWith(FIGURES, line) &&
        !endsWith(/\d, \d/, line),
    ),
    'tableRow',
  );
}
