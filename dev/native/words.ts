import {
  MODEL_ERROR_CODES,
  OFF_REASONS,
  PDF_ERROR_CODES,
} from '../../src/services/device/bridgeWords';
import { PLATFORMS, moduleSources } from './sources';
import type { Platform, Source } from './sources';
import { stringLiterals } from './syntax';

const WORDS: Record<string, string[]> = {
  NativeLocalModel: [
    'available',
    'unsupported',
    ...OFF_REASONS,
    ...MODEL_ERROR_CODES,
  ],
  NativePdfText: PDF_ERROR_CODES,
};

/** iOS fetches its model unasked. ML Kit reports no off switch and no language error. */
const NO_SUCH_STATE: Record<Platform, string[]> = {
  ios: ['downloadable'],
  android: ['disabled', 'language'],
};

function compareWords(sources: Source[], module: string, platform: Platform) {
  const expected = WORDS[module].filter(
    word => !NO_SUCH_STATE[platform].includes(word),
  );
  const sent = moduleSources(sources, module, platform)
    .flatMap(stringLiterals)
    .filter(literal => /^[a-z]+$/.test(literal));
  return [
    ...expected
      .filter(word => !sent.includes(word))
      .map(word => `never sends "${word}"`),
    ...sent
      .filter(word => !expected.includes(word))
      .map(word => `sends the unknown "${word}"`),
  ].map(problem => `${module} on ${platform} ${problem}`);
}

/** Both platforms send the statuses and error codes that TypeScript knows, and no others. */
export function wordProblems(sources: Source[]): string[] {
  return Object.keys(WORDS).flatMap(module =>
    PLATFORMS.flatMap(platform => compareWords(sources, module, platform)),
  );
}
