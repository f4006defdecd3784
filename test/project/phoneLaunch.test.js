import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { palette } from '../../src/constants/palette';
import {
  ANDROID_RES,
  IOS_APP,
  readElements,
  readText,
} from '../support/nativeProjects';

const CATALOG = `${IOS_APP}/Images.xcassets`;

const readPng = path => PNG.sync.read(readFileSync(path));

function androidValues(file, tag) {
  const elements = readElements(`${ANDROID_RES}/${file}`, tag);
  return Object.fromEntries(elements.map(({ name, text }) => [name, text]));
}

function iosColor(name, scheme) {
  const { colors } = JSON.parse(
    readText(`${CATALOG}/${name}.colorset/Contents.json`),
  );
  const { color } = colors.find(
    ({ appearances }) => (appearances?.[0].value ?? 'light') === scheme,
  );
  const { red, green, blue } = color.components;
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

describe.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])(
  'the %s colours that `npm run icons` writes equal the palette',
  (scheme, folder) => {
    const { ground, accent } = palette[scheme];

    test('on Android', () => {
      expect(androidValues(`${folder}/colors.xml`, 'color')).toEqual({
        ground,
        accent,
      });
    });

    test('on iOS', () => {
      expect(iosColor('Ground', scheme)).toBe(ground);
      expect(iosColor('Accent', scheme)).toBe(accent);
    });
  },
);

test("Android's launch screens are drawn on the ground colour", () => {
  expect(androidValues('values/styles.xml', 'item')).toMatchObject({
    'android:windowSplashScreenBackground': '@color/ground',
    'android:windowBackground': '@drawable/launch_screen',
  });
  const [bottomLayer] = readElements(
    `${ANDROID_RES}/drawable/launch_screen.xml`,
    'item',
  );
  expect(bottomLayer['android:drawable']).toBe('@color/ground');
});

test("iOS's launch screen is drawn on the ground colour", () => {
  expect(
    readElements(`${IOS_APP}/LaunchScreen.storyboard`, 'color'),
  ).toContainEqual(
    expect.objectContaining({
      parent: 'view',
      key: 'backgroundColor',
      name: 'Ground',
    }),
  );
});

test('the App Store icon is 1,024 pixels wide and has no alpha channel', () => {
  const { width, height, alpha } = readPng(
    `${CATALOG}/AppIcon.appiconset/icon.png`,
  );
  expect({ width, height, alpha }).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

test.each(['foreground', 'monochrome'])(
  "the adaptive icon's %s fills the safe circle and stays inside it",
  layer => {
    const { width, data } = readPng(
      `${ANDROID_RES}/mipmap-xhdpi/ic_launcher_${layer}.png`,
    );
    let reach = 0;
    for (let pixel = 0; pixel < width * width; pixel++) {
      if (data[pixel * 4 + 3] > 0) {
        const [x, y] = [pixel % width, Math.floor(pixel / width)];
        reach = Math.max(reach, Math.hypot(x - width / 2, y - width / 2));
      }
    }
    const diameterDp = (2 * reach * 108) / width;
    expect(diameterDp).toBeGreaterThan(48);
    expect(diameterDp).toBeLessThan(66);
  },
);
