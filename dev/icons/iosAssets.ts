import { palette } from '../../src/constants/palette';
import type { ColorToken } from '../../src/constants/palette';
import { lamp, roundedBackdrop, squareBackdrop, svg } from './artwork';
import { png, withoutAlpha, write } from './output';

const CATALOG = 'ios/Citelamp/Images.xcassets';
const ICON_PIXELS = 1024;
const LAUNCH_MARK_POINTS = 112;
const WHEN_DARK = {
  appearances: [{ appearance: 'luminosity', value: 'dark' }],
};

function writeContents(
  set: string,
  kind: 'images' | 'colors',
  entries: object[],
) {
  const contents = {
    [kind]: entries.map(entry => ({ idiom: 'universal', ...entry })),
    info: { author: 'xcode', version: 1 },
  };
  write(`${set}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

function writeAppIcon() {
  const set = `${CATALOG}/AppIcon.appiconset`;
  const slot = { platform: 'ios', size: `${ICON_PIXELS}x${ICON_PIXELS}` };
  // The App Store refuses an icon with an alpha channel. iOS puts its own backdrop behind the dark one.
  write(
    `${set}/icon.png`,
    withoutAlpha(png(svg(squareBackdrop, lamp), ICON_PIXELS)),
  );
  write(`${set}/icon-dark.png`, png(svg(lamp), ICON_PIXELS));
  writeContents(set, 'images', [
    { ...slot, filename: 'icon.png' },
    { ...slot, filename: 'icon-dark.png', ...WHEN_DARK },
  ]);
}

function writeLaunchMark() {
  const set = `${CATALOG}/LaunchMark.imageset`;
  const mark = svg(roundedBackdrop, lamp);
  const images = [2, 3].map(scale => {
    const filename = `mark@${scale}x.png`;
    write(`${set}/${filename}`, png(mark, LAUNCH_MARK_POINTS * scale));
    return { filename, scale: `${scale}x` };
  });
  writeContents(set, 'images', images);
}

function catalogColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    'color-space': 'srgb',
    components: { red, green, blue, alpha: '1.000' },
  };
}

function writeColor(name: string, token: ColorToken) {
  writeContents(`${CATALOG}/${name}.colorset`, 'colors', [
    { color: catalogColor(palette.light[token]) },
    { color: catalogColor(palette.dark[token]), ...WHEN_DARK },
  ]);
}

export function writeIosAssets(): void {
  writeAppIcon();
  writeLaunchMark();
  writeColor('Ground', 'ground');
  writeColor('Accent', 'accent');
}
