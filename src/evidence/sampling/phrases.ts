/** Lower case on one line, so that a phrase is found across a line break. */
export function flatten(text: string): string {
  return text.toLowerCase().replaceAll('\n', ' ');
}

/** How many of the phrases a flattened text holds. Hermes does this far faster than one long pattern. */
export function countPhrases(flat: string, phrases: string[]): number {
  return phrases.filter(phrase => flat.includes(phrase)).length;
}
