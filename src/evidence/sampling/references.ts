const YEAR = /(?:19|20)\d\d/g;
const MIN_YEARS = 3;

const MARKS = {
  entryNumber: /\n *\[\w+\] /g,
  initials: / [A-Z]{1,2}\.[,\s]|[a-z] [A-Z]{1,2}, [A-Z]/g,
  date: /[.,]\s\(?\d{4}[a-z]?(?:\)?\.\s|[,;]\s?\d)|\d{4}\.\n/g,
  venue:
    /\.\sIn:?\s[A-Z]|Proceedings|Journal|Press\b|Publi[cs][ah]|[aA]rXiv|\[[CDJM]\]/g,
  locator: /\d[–-]\d+\.\s|https?:|doi:| (?:pp|[Vv]ol)\./g,
};
/** About how densely a reference list is marked. */
const CHARACTERS_PER_MARK = 75;

const HEADING =
  /^[^a-z\n]{0,8}(?:Appendix \w\W+)?(?:References|REFERENCES|Bibliograph(?:y|ie)|BIBLIOGRAPHY|Works Cited|Literatur(?:verzeichnis)?|参考文献)[ *:]*$/m;

function count(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function markedLength(text: string): number {
  const counts = Object.values(MARKS).map(pattern => count(text, pattern));
  const all = counts.reduce((sum, each) => sum + each);
  // Notes can be full of dates, links or initials, but references mix them.
  const marks = Math.min(all, 3 * (all - Math.max(...counts)));
  return marks * CHARACTERS_PER_MARK;
}

function lengthUnderHeading(text: string): number {
  const start = text.search(HEADING);
  return start === -1 ? 0 : text.length - start;
}

/** About how much of a chunk, from 0 to 1, is a reference list. */
export function referenceShare(text: string): number {
  if (count(text, YEAR) < MIN_YEARS) {
    return 0;
  }
  const length = Math.max(markedLength(text), lengthUnderHeading(text));
  return Math.min(1, length / text.length);
}
