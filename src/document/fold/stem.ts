const ARABIC_ARTICLE = /^[وف]?(?:[بک]?ال|لل)(?=...)/;

/** Taken off in this order, each with the fewest letters that it must leave. */
const ENDINGS: [RegExp, number][] = [
  [/(?<=ss)es$|(?<![su])s$/, 3],
  [/(?<![ip])ly$/, 4],
  [/(?:ing|(?<!e)ed)$/, 3],
  [/(?:ment|(?<!si)ness|ion|ung(?:en)?|(?<=ee)d)$/, 4],
  [/ate?$/, 5],
  [/en$/, 3],
  // The vowel that most Latin, Greek and Cyrillic inflection changes.
  [/(?:ie|[aeioy]|[αεηιοω]σ?|[ое]го|[аеиоуыьюя]{1,2}(?:ми|[вмх])?)$/, 3],
  [/(?<=([bdglmnprt]))\1$/, 3],
];
/** "Used" and "aging" are too short to lose their ending. */
const SHORT_VERB = /^([aeiou][^aeiou])(?:ing|ed)$/;

/**
 * What a word has in common with its other forms. The word is in its lenient
 * spelling. Its language is unknown, so only the commonest endings go.
 */
export function stem(word: string): string {
  if (word.length <= 3 || /\d/.test(word)) {
    return word;
  }
  let rest = word.replace(ARABIC_ARTICLE, '').replace(SHORT_VERB, '$1e');
  for (const [ending, shortest] of ENDINGS) {
    const cut = rest.search(ending);
    rest = cut >= shortest ? rest.slice(0, cut) : rest;
  }
  return rest;
}
