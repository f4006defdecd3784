import { palette } from '../../src/constants/palette';
import type { Colors } from '../../src/constants/palette';
import { lamp, oneColorLamp, shrunk, squareBackdrop, svg } from './artwork';
import { png, write } from './output';

const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAYER_DP = 108;
/** Fits the lamp in the middle circle of 66 dp, which no launcher's mask cuts. */
const SAFE_SCALE = 0.6;

const LAYERS = {
  background: svg(squareBackdrop),
  foreground: svg(shrunk(lamp, SAFE_SCALE)),
  monochrome: svg(shrunk(oneColorLamp, SAFE_SCALE)),
};

const colorsXml = ({ ground, accent }: Colors) => `\
<!-- Written from src/constants/palette.ts by \`npm run icons\`. -->
<resources>
    <color name="ground">${ground}</color>
    <color name="accent">${accent}</color>
</resources>
`;

export function writeAndroidResources(): void {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [name, layer] of Object.entries(LAYERS)) {
      const path = `${RES}/mipmap-${density}/ic_launcher_${name}.png`;
      write(path, png(layer, LAYER_DP * scale));
    }
  }
  write(`${RES}/values/colors.xml`, colorsXml(palette.light));
  write(`${RES}/values-night/colors.xml`, colorsXml(palette.dark));
}
