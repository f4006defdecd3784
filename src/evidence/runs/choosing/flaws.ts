import type { Candidate } from './candidates';
import { isFinished, isQuestion } from './traits/form';

const COURTESY =
  /^(?:\S+ ?, ){0,2}welcome|\b(?:thanks?(?! to)|good (?:morning|afternoon))\b/i;
/** An editor's note, a copyright line or a disclaimer in capitals. */
const NOTICE = /^\[|\.\]$|©|^Copyright [(\d]|(?:\b[A-Z]{2,}\W+){8}/;
/** The stock sentences of the common software licences, which many documents quote. */
const LICENCE =
  /^(?:Permission is hereby|Redistribution and use|The above copyright|This \w+ is (?:free software|distributed in)|You should have received a copy)/;
const GLOSSARY_ENTRY = /^[^:,.]{2,30}: (?:an?|the) /;

const CLAIMS_NOTHING = 4;
/** For each word of the neighbours that a sentence needs. */
const BORROWED_WORD = 0.02;

/** These often name the document's subject, for which the scorer overrates them. */
function claimsNothing(own: Candidate): boolean {
  const { said, sentence } = own;
  const isTitle = sentence.start === 0 && !isFinished(own);
  return (
    isTitle ||
    (isQuestion(own) && own.section?.name !== 'standfirst') ||
    COURTESY.test(said) ||
    NOTICE.test(said) ||
    LICENCE.test(said) ||
    (sentence.kind === 'listItem' && GLOSSARY_ENTRY.test(said))
  );
}

/** What comes off a sentence's score when it makes a claim of so many words. */
export function costOf(own: Candidate, words: number): number {
  return (
    (claimsNothing(own) ? CLAIMS_NOTHING : 0) +
    BORROWED_WORD * Math.max(0, words - own.wordCount)
  );
}
