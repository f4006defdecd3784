import { lengthOf, sum } from './geometry';
import type { Line, Page } from './types';

/** The type of the running text, against which headings, notes and code stand out. */
export interface BodyType {
  size: number;
  isMonospace: boolean;
}

/** Characters for each size. */
type Sizes = Map<number, number>;

const A_FULL_PAGE = 800;

function count(sizes: Sizes, phrases: Line[]): Sizes {
  for (const { size, text } of phrases) {
    const rounded = Math.round(4 * size) / 4;
    sizes.set(rounded, (sizes.get(rounded) ?? 0) + text.length);
  }
  return sizes;
}

/** Notes and tables can outweigh the text, so this leans to the larger sizes. */
function bodySize(sizes: Sizes): number {
  const largestFirst = [...sizes].sort((a, b) => b[0] - a[0]);
  let rest = 0.4 * sum(largestFirst, ([, characters]) => characters);
  return (
    largestFirst.find(([, characters]) => (rest -= characters) < 0)?.[0] ?? 0
  );
}

const phrasesOf = (page: Page) => page.sheets[0]?.phrases ?? [];

export function createTypeCount() {
  const sizes: Sizes = new Map();
  let all = 0;
  let monospace = 0;
  return {
    add(page: Page) {
      const phrases = phrasesOf(page);
      count(sizes, phrases);
      all += lengthOf(phrases);
      monospace += lengthOf(phrases.filter(({ face }) => face.isMonospace));
    },

    bodyOf(page: Page): BodyType {
      const phrases = phrasesOf(page);
      const own =
        lengthOf(phrases) >= A_FULL_PAGE
          ? bodySize(count(new Map(), phrases))
          : 0;
      return {
        size: Math.max(own, bodySize(sizes)),
        isMonospace: monospace > 0.6 * all,
      };
    },
  };
}
