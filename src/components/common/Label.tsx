import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-display',
  empty: 'font-bold text-empty',
  sheet: 'font-bold text-sheet',
  lead: 'font-bold text-lead',
  claimLead: 'font-semibold text-lead',
  strong: 'font-semibold text-body',
  body: 'font-sans text-body',
  control: 'font-semibold text-secondary',
  field: 'font-medium text-secondary',
  secondary: 'font-sans text-secondary',
  badge: 'font-semibold text-caption',
  detail: 'font-medium text-caption',
  caption: 'font-sans text-caption',
  reading: 'font-serif text-reading',
  heading1: 'font-serif text-chapter',
  heading2: 'font-serif text-section',
  heading3: 'font-serif-bold text-reading',
  heading4: 'font-serif-italic text-reading',
  contentsPart: 'font-serif-bold text-body',
  contents: 'font-serif text-body',
  aside: 'font-serif text-aside',
  code: 'font-mono text-code ios:font-[Menlo]',
  quote: 'font-serif text-quote',
};

const TONES = {
  ink: 'text-ink',
  inkSecondary: 'text-ink-secondary',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  verified: 'text-verified',
  changed: 'text-changed',
  unavailable: 'text-unavailable',
  unchecked: 'text-unchecked',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONES;

export interface LabelProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

const MaxTextScale = createContext<number | undefined>(undefined);

/** For bars that do not scroll. Past 200% they would leave no room for the content. */
export function CappedText({ children }: { children: ReactNode }) {
  return <MaxTextScale value={2}>{children}</MaxTextScale>;
}

/** All text in the app, in one of its type styles and colours. */
export function Label({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: LabelProps) {
  return (
    <Text
      maxFontSizeMultiplier={useContext(MaxTextScale)}
      className={`${VARIANTS[variant]} ${TONES[tone]} max-w-full ${className}`}
      {...props}
    />
  );
}
