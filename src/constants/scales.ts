/** Each face is a file of its own: Android drops a custom font when given a weight. */
export const fonts = {
  sans: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifBold: 'Literata-Bold',
  serifBoldItalic: 'Literata-BoldItalic',
};

/** Font size and line height. */
export const typeScale = {
  caption: [12, 16],
  aside: [12, 18],
  code: [13, 20],
  secondary: [14, 20],
  quote: [14, 22],
  body: [16, 22],
  lead: [18, 24],
  reading: [18, 30],
  sheet: [20, 28],
  section: [22, 30],
  empty: [24, 32],
  chapter: [26, 34],
  display: [32, 40],
};

export const radii = { badge: 4, preview: 8, control: 12, card: 16 };

export const TOUCH_TARGET = 44;
/** Keeps lines readable on a tablet. */
export const COLUMN_WIDTH = 680;
export const FADE_MS = 200;
