/** How many of the lower-case phrases a text holds. Hermes does this far faster than one long pattern. */
export function countPhrases(text: string, phrases: string[]): number {
  const flat = text.toLowerCase().replaceAll('\n', ' ');
  return phrases.filter(phrase => flat.includes(phrase)).length;
}
