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
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...table(palette.light, name => [name, `var(--${name})`]),
    },
    fontSize: table(typeScale, (name, [size, line]) => [
      name,
      [px(size), px(line)] as [string, string],
    ]),
    extend: {
      fontFamily: table(fonts, (name, face) => [name, [face]]),
      borderRadius: table(radii, (name, radius) => [name, px(radius)]),
      spacing: { touch: px(TOUCH_TARGET) },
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
