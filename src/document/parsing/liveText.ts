import type { SourceText, TextRange } from '../../types/document';
import type {
  BlockKind,
  InlineStyle,
  Reading,
  Span,
} from '../../types/reading';
import {
  type Edit,
  readingOf,
  rewrite,
  rewriteAll,
  sourceRangeOf,
} from '../reading';
import { endsInStop, leadsOn, startsInLowerCase } from '../sentenceBreaks';
import { trimmedReading } from './draft';
import { opensItem } from './listMarkers';
import { gapAround, joinLines } from './typeset';

const NOTHING = readingOf([]);
const PASSED_OVER: InlineStyle[] = ['struck', 'noteMark', 'aside'];
const CLOSING = /^[.,;:!?)\]”](?!\d)/;
const WORDLESS = /^[\s|.,;:!?]*$/;
const CASELESS = /^[\u0590-\u1CFF\u3040-\uD7FF]/;
const SPACING = /[^\S ]\s*| \s+/g;
/** A line this long that stops in mid-sentence was broken for its length. */
const LONG_LINE = 60;

export function isPassedOver({ styles }: Span): boolean {
  return styles.length > 0 && styles.some(style => PASSED_OVER.includes(style));
}

/** Leaves the spacing that the text would have had without what was taken out of the gap at the seam. */
function mend(
  source: SourceText,
  live: Reading,
  gap: TextRange,
  seam: number,
): Edit[] {
  const { text } = live;
  const { start, end } = gap;
  if (
    start === 0 ||
    end === text.length ||
    (end === seam && CLOSING.test(text.slice(end, end + 2)))
  ) {
    return [{ start, end, text: '' }];
  }
  const join = joinLines(source, live, gap);
  const stored = join.text
    ? null
    : sourceRangeOf(live, { start: start - 1, end: end + 1 });
  if (stored && source.text.slice(stored.start, stored.end).includes('\n')) {
    return [join];
  }
  const kept = start + Math.max(0, text.slice(start, end).indexOf('\n'));
  return [
    { start, end: kept, text: '' },
    { start: kept + 1, end, text: '' },
  ];
}

function withoutPassedOver(source: SourceText, shown: Reading): Reading {
  if (!shown.spans.some(isPassedOver)) {
    return shown;
  }
  const live = readingOf(shown.spans.filter(span => !isPassedOver(span)));
  if (WORDLESS.test(live.text)) {
    return NOTHING;
  }
  const edits: Edit[] = [];
  let offset = 0;
  let mended = -1;
  shown.spans.forEach(span => {
    if (!isPassedOver(span)) {
      offset += span.text.length;
    } else if (offset > mended) {
      const gap = gapAround(live.text, offset);
      edits.push(...mend(source, live, gap, offset));
      mended = gap.end;
    }
  });
  return rewrite(
    live,
    edits.filter(({ start, end }) => start < end),
  );
}

/** A sentence can outlast a break that was meant, as in verse. The lines of a list reach no full stop. */
function withSentencesUnbroken(source: SourceText, live: Reading): Reading {
  const lines = live.text.split('\n');
  const edits: Edit[] = [];
  let end = live.text.length;
  let reachesStop = false;
  for (let i = lines.length - 1; i > 0; i--) {
    const [above, line] = [lines[i - 1], lines[i]];
    end -= line.length + 1;
    reachesStop ||= endsInStop(line) || line.includes('. ');
    const goesOn =
      startsInLowerCase(line) ||
      CASELESS.test(line) ||
      (above.length >= LONG_LINE && !above.includes('…'));
    if (
      !opensItem(line) &&
      !endsInStop(above) &&
      (leadsOn(above) || (reachesStop && goesOn))
    ) {
      edits.push(joinLines(source, live, { start: end, end: end + 1 }));
    } else {
      reachesStop = false;
    }
  }
  return rewrite(live, edits.reverse());
}

/** The block's part in sentences. A line break that is left in it ends one. */
export function liveTextOf(
  source: SourceText,
  kind: BlockKind,
  shown: Reading,
): Reading {
  if (kind === 'aside' || (kind === 'tableRow' && WORDLESS.test(shown.text))) {
    return NOTHING;
  }
  const live = trimmedReading(withoutPassedOver(source, shown));
  if (kind !== 'code' && !live.text.includes('\n')) {
    return live;
  }
  return isOneSentence(kind)
    ? rewriteAll(live, SPACING, {
        text: ' ',
      })
    : withSentencesUnbroken(source, live);
}

export function isOneSentence(kind: BlockKind): boolean {
  return kind === 'heading' || kind === 'tableRow' || kind === 'code';
}
