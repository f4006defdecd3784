import { countWords } from '../../src/evidence/wording/countWords';

const PAUSE = /[,;:،] |[，；：、]/g;
const SIDE_CLAUSE =
  /; |, (?:which|with|so|since|because|although|while|where|but|and (?:the|it|that)|starting|counting|including|followed|such as) /g;
const OPENING_LINK =
  /^(?:However|Moreover|Furthermore|Therefore|Thus|Finally|Also|Additionally|In addition|Overall), /;
/** Where a text with no punctuation at all is cut. */
const FIRST_WORDS = /^(?:.{0,330}$|.{60,120}(?= )|.{40})/u;

/** Up to the first of the breaks that leaves enough words. */
function upToBreak(sentence: string, breaks: RegExp, minWords: number): string {
  const part =
    Array.from(sentence.matchAll(breaks), ({ index }) =>
      sentence.slice(0, index),
    ).find(opening => countWords(opening) >= minWords) ?? sentence;
  return FIRST_WORDS.exec(part)?.[0] ?? part;
}

export function quoteFrom(sentence: string): string {
  return upToBreak(sentence, PAUSE, 7).replace(/[.。]$/, '');
}

/** The stand-in cannot paraphrase, so its claim is the sentence's main clause. */
export function mainClause(sentence: string): string {
  const plain = sentence
    .replace(OPENING_LINK, '')
    .replace(/ \([^()]*\)|\*\*?|`/g, '');
  const clause = upToBreak(plain, SIDE_CLAUSE, 11);
  return (clause === plain ? plain : `${clause}.`).replace(/^[a-z]/, letter =>
    letter.toUpperCase(),
  );
}
