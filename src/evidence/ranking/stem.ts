const ARABIC_ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=...)/;
/** English endings, or the vowel that most Latin, Greek and Cyrillic inflection changes. */
const ENDING =
  /^(.{3,}?)(?:ie[sd]|ing|ed|[aeo]?s|[aeiouy]|[αεηιοω]σ?|[аеиоуыьюя]{1,2})$/;
const DOUBLED_CONSONANT = /^(.{2,}([bdgmnpt]))\2$/;

const SHORTEST_CUT = 5;
const KEPT_SHARE = 0.75;

/**
 * The part of a word that its other forms are likely to begin with. The document's
 * language is unknown, so a long word simply loses its last quarter.
 */
export function stem(word: string): string {
  const bare = word.replace(ARABIC_ARTICLE, '');
  const length = Math.max(SHORTEST_CUT, Math.round(bare.length * KEPT_SHARE));
  return bare
    .replace(ENDING, '$1')
    .replace(DOUBLED_CONSONANT, '$1')
    .slice(0, length);
}
