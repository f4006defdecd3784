import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { markedRuns, type Run } from '../../evidence/display/highlight';
import type { TextRange } from '../../types/document';
import type { Block, Reading, Span } from '../../types/reading';
import { Label, type LabelProps } from '../common/Label';
import { Mark } from '../common/MarkedText';

type Variant = LabelProps['variant'];

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;
/** Literata has Latin, Greek and Cyrillic. The system draws the rest, and goes by a weight. */
const SYSTEM_DRAWN_LETTER = /[\u0530-\u1CFF\u2E80-\uD7FF]/;

/** Phones take a text's direction from its first letter, unless an unseen mark comes before it. */
function directionMark(direction: Block['direction'], text: string): string {
  if (direction === 'rtl') {
    return '\u200F';
  }
  return RIGHT_TO_LEFT_LETTER.test(text) ? '\u200E' : '';
}

function faceOf({ text, styles }: Span, variant: Variant) {
  if (styles.includes('code')) {
    return `font-mono ios:font-[Menlo] ${variant === 'reading' ? 'text-[0.9375rem]' : ''}`;
  }
  const isBold = styles.includes('strong') || variant === 'heading3';
  const isItalic = styles.includes('emphasis') || variant === 'heading4';
  if ((isBold || variant === 'heading4') && SYSTEM_DRAWN_LETTER.test(text)) {
    return 'font-serif [font-weight:700]';
  }
  if (isBold) {
    return isItalic ? 'font-serif-bold-italic' : 'font-serif-bold';
  }
  return isItalic && 'font-serif-italic';
}

function lookOf(span: Span, variant: Variant, isMarked: boolean): string {
  const { styles } = span;
  const isStruck = styles.includes('struck');
  return [
    faceOf(span, variant),
    isStruck && 'text-ink-secondary line-through',
    styles.includes('aside') && 'text-[0.75rem] text-ink-secondary',
    // The highlight's own ground and underline must show.
    !isMarked && styles.includes('code') && 'bg-well',
    !isMarked &&
      !isStruck &&
      styles.includes('link') &&
      'underline decoration-field-border decoration-dotted web:underline-offset-4',
  ]
    .filter(Boolean)
    .join(' ');
}

function styled({ spans, isMarked }: Run, variant: Variant): ReactNode[] {
  const pieces: { text: string; look: string }[] = [];
  for (const span of spans) {
    const { text } = span;
    const look = lookOf(span, variant, isMarked);
    const last = pieces.at(-1);
    if (last?.look === look) {
      last.text += text;
    } else {
      pieces.push({ text, look });
    }
  }
  return pieces.map(({ text, look }, index) =>
    look ? (
      <Text key={index} className={look}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

interface Props extends LabelProps {
  reading: Reading;
  direction: Block['direction'];
  marks: TextRange[];
}

/** The document's words with their emphasis, and the highlight where it falls on them. */
export function SourceLabel({
  reading,
  direction,
  marks,
  className = '',
  ...label
}: Props) {
  return (
    <Label
      {...label}
      className={`${direction === 'rtl' ? 'text-right' : ''} ${className}`}
    >
      {directionMark(direction, reading.text)}
      {markedRuns(reading, marks).map((run, index) =>
        run.isMarked ? (
          <Mark key={index} testID="highlight">
            {styled(run, label.variant)}
          </Mark>
        ) : (
          <Fragment key={index}>{styled(run, label.variant)}</Fragment>
        ),
      )}
    </Label>
  );
}
