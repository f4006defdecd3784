import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { palette, type Colors } from './src/constants/palette';
import {
  COLUMN_WIDTH,
  fonts,
  radii,
  TOUCH_TARGET,
  typeScale,
} from './src/constants/scales';

const kebab = (token: string) =>
  token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const px = (size: number) => `${size}px`;
// Only text is sized in rem, so that a browser's text size acts as a phone's does.
const rem = (size: number) => `${size / 16}rem`;

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 32, 40,
];

function table<Value, Result>(
  source: Record<string, Value>,
  toEntry: (name: string, value: Value) => [string, Result],
) {
  return Object.fromEntries(
    Object.entries(source).map(([name, value]) => toEntry(kebab(name), value)),
  );
}

const variables = (colors: Colors) =>
  table(colors, (name, color) => [`--${name}`, color]);

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // A weight is chosen by its font family.
    fontWeight: false,
    // Each of these sets variables on every element, which slows a change of theme severalfold.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...table(palette.light, name => [name, `var(--${name})`]),
    },
    fontSize: table(typeScale, (name, [size, line]) => [
      name,
      [rem(size), rem(line)] as [string, string],
    ]),
    spacing: {
      ...Object.fromEntries(SPACING_STEPS.map(step => [step, px(step * 4)])),
      px: px(1),
      touch: px(TOUCH_TARGET),
    },
    extend: {
      fontFamily: {
        ...table(fonts, (name, face) => [name, [face]]),
        mono: ['monospace'],
      },
      borderRadius: table(radii, (name, radius) => [name, px(radius)]),
      maxWidth: { column: px(COLUMN_WIDTH) },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '.dark:root': variables(palette.dark),
      }),
    ),
  ],
} satisfies Config;
