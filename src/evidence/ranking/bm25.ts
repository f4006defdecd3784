/** BM25's customary k1 and b. */
const SATURATION = 1.2;
const LENGTH_WEIGHT = 0.75;

/** Adds one term's BM25 weight to each chunk's score, given its count in each and their lengths over the mean. */
export function addTermScores(
  scores: Float64Array,
  counts: Uint8ClampedArray,
  relativeLengths: number[],
): void {
  const holders: number[] = [];
  for (let index = 0; index < counts.length; index += 1) {
    if (counts[index] > 0) {
      holders.push(index);
    }
  }
  const rarity = Math.log(
    1 + (counts.length - holders.length + 0.5) / (holders.length + 0.5),
  );
  for (const index of holders) {
    const norm = 1 - LENGTH_WEIGHT + LENGTH_WEIGHT * relativeLengths[index];
    scores[index] +=
      (rarity * counts[index] * (SATURATION + 1)) /
      (counts[index] + SATURATION * norm);
  }
}
