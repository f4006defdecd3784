import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import { fonts } from '../../src/constants/scales';

const bundledUrl = (face: string) =>
  new URL(`../../assets/fonts/${face}.ttf`, import.meta.url).href;

async function loadFace(face: string, url: string) {
  document.fonts.add(await new FontFace(face, `url("${url}")`).load());
}

/** Lists measure their rows, so the fonts must be there first, as on a phone. */
export async function loadFonts() {
  await Promise.all([
    loadFace('Ionicons', ioniconsUrl),
    ...Object.values(fonts).map(face => loadFace(face, bundledUrl(face))),
  ]);
}
