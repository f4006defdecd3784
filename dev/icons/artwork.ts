import { palette } from '../../src/constants/palette';

const { light, dark } = palette;
const CANVAS = 1024;
const SHADE_TILT = 'rotate(-18 556 392)';

type LampColors = Record<'body' | 'bulb' | 'beam' | 'text', string>;

const quoteMark = (x: number) =>
  `<circle cx="${x}" cy="636" r="17" fill="black"/><path d="M${x - 17} 636Q${x - 17} 590 ${x + 16} 576"/>`;

/** A desk lamp whose beam picks out one quoted line, with the next line left unlit. */
const drawLamp = ({ body, bulb, beam, text }: LampColors) => `
  <mask id="quote">
    <rect width="${CANVAS}" height="${CANVAS}" fill="white"/>
    <g fill="none" stroke="black" stroke-width="22" stroke-linecap="round">
      ${quoteMark(484)}
      ${quoteMark(554)}
      <path d="M632 641H748" stroke-width="46"/>
    </g>
  </mask>
  <path d="M468 462L660 400L842 700H416Z" fill="${beam}" stroke="${beam}" stroke-width="32" stroke-linejoin="round" mask="url(#quote)"/>
  <g fill="${body}" transform="${SHADE_TILT}">
    <path d="M504 415A52 52 0 0 0 608 415Z" fill="${bulb}"/>
    <path d="M420 382A136 136 0 0 1 692 382Z" stroke="${body}" stroke-width="28" stroke-linejoin="round"/>
    <rect x="514" y="176" width="84" height="90" rx="30"/>
  </g>
  <g fill="none" stroke-width="46" stroke-linecap="round" stroke-linejoin="round">
    <path d="M492 236L204 420L250 800" stroke="${body}" stroke-width="38"/>
    <path d="M182 806H318" stroke="${body}"/>
    <path d="M424 806H760" stroke="${text}"/>
  </g>
  <circle cx="206" cy="420" r="38" fill="${body}"/>`;

export const lamp = drawLamp({
  body: light.onAccent,
  bulb: light.highlight,
  beam: dark.highlightLine,
  text: dark.accent,
});

/** Android keeps only its outline, and tints that to match the wallpaper. */
export const oneColorLamp = drawLamp({
  body: light.ink,
  bulb: 'none',
  beam: light.ink,
  text: light.ink,
});

const drawBackdrop = (cornerRadius: number) => `
  <linearGradient id="indigo" x2="0" y2="1.7">
    <stop stop-color="${light.accent}"/>
    <stop offset="1" stop-color="${dark.onAccent}"/>
  </linearGradient>
  <rect width="${CANVAS}" height="${CANVAS}" rx="${cornerRadius}" fill="url(#indigo)"/>`;

export const squareBackdrop = drawBackdrop(0);
export const roundedBackdrop = drawBackdrop(230);

export function shrunk(layer: string, scale: number): string {
  const inset = (CANVAS * (1 - scale)) / 2;
  return `<g transform="translate(${inset} ${inset}) scale(${scale})">${layer}</g>`;
}

export function svg(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}">${layers.join('')}\n</svg>\n`;
}
