import { arrangementsOf } from './arrangements';
import { lexiconOf } from './language';
import { hasVerb, isContent, isVerb, withPause } from './phrases';
import { createShorteningTest, type ShorteningTest } from './shortening';
import { sourceOf, type CitedSentence, type Source } from './sources';
import { afterSpeaker, subjectOf } from './subjects';
import { has, is, keysOf, wordsOf, type Word } from './words';

export type { CitedSentence };

/** A stretch of a claim that one sentence bears out. */
interface Statement {
  words: Word[];
  source: Source;
  isReported: boolean;
}

/** Far past any claim or sentence. */
const MOST_WORDS = 300;
const MOST_STATEMENTS = 3;
const JOINING_WORDS = /^(?:and|but|while|whereas|und|et|y)$/;

/** A later statement with what it shares with the one before put back: its subject, or the words around a figure. */
function completions(words: Word[], earlier: Word[]): Word[][] {
  const figure = earlier.findIndex(word => is(word, 'figure'));
  const subject = subjectOf(earlier);
  const withSubject = [...subject, ...withPause(words, '')];
  return [
    words,
    ...(subject.length > 0 ? [withSubject] : []),
    ...(is(words.at(-1), 'figure') && isVerb(earlier, figure - 1)
      ? [
          [
            ...words.slice(0, -1),
            earlier[figure - 1],
            ...withPause(words.slice(-1), ''),
            ...earlier.slice(figure + 1),
          ],
        ]
      : []),
  ];
}

/** Whether the statement before would lend its speaker, or its subject, to words that had another. */
function canFollow(next: Statement, earlier: Statement): boolean {
  const [said, saidBefore] = [next, earlier].map(({ source }) =>
    keysOf(source.speaker).join(' '),
  );
  const pronouns = keysOf(next.words.filter(word => is(word, 'pronoun')));
  const own = keysOf(next.source.words);
  return (
    (said === saidBefore || next.isReported || !earlier.isReported) &&
    (next.source.before.trimEnd().endsWith(earlier.source.sentence) ||
      !pronouns.some(pronoun => own.includes(pronoun))) &&
    // "If it rains, the fair moves and the fee is $5" puts both under the "if".
    !has(earlier.words, 'condition')
  );
}

/** Half a sentence, such as a bare subject, would borrow the other half from its neighbour. */
function standsAlone({ words, source }: Statement): boolean {
  const count = (some: Word[]) => some.filter(isContent).length;
  return hasVerb(words) || count(words) >= Math.max(3, count(source.words));
}

function statementsFor(
  words: Word[],
  sources: Source[],
  earlier: Statement | undefined,
  isShortening: ShorteningTest,
): Statement[] {
  return sources.flatMap(source => {
    const said = afterSpeaker(words, source.speaker);
    const goesOn =
      earlier?.isReported === true &&
      keysOf(earlier.source.speaker).join() === keysOf(source.speaker).join();
    const isReported = said !== null || goesOn;
    const forms = isReported ? source.reportedForms : source.forms;
    const readings = earlier ? completions(words, earlier.words) : [words];
    const borne = (said ? [said] : readings).find(reading =>
      arrangementsOf(reading).some(claim =>
        forms.some(form => isShortening(claim, form)),
      ),
    );
    return borne ? [{ words: borne, source, isReported }] : [];
  });
}

/** Whether the words can be cut into statements that are each borne out by one sentence. */
function splitsIntoStatements(
  words: Word[],
  sources: Source[],
  isShortening: ShorteningTest,
  made: Statement[] = [],
): boolean {
  const earlier = made.at(-1);
  for (let end = words.length; end > 0; end -= 1) {
    const isLast = end === words.length;
    const isJoined = !isLast && JOINING_WORDS.test(words[end].key);
    const rest = words.slice(end + (isJoined ? 1 : 0));
    const canEnd =
      isLast ||
      (made.length + 1 < MOST_STATEMENTS &&
        rest.length > 0 &&
        (isJoined || /[.;]/.test(words[end].pause)));
    const holds = (statement: Statement) =>
      ((isLast && !earlier) || standsAlone(statement)) &&
      (!earlier || canFollow(statement, earlier)) &&
      (isLast ||
        splitsIntoStatements(rest, sources, isShortening, [
          ...made,
          statement,
        ]));
    if (
      canEnd &&
      statementsFor(words.slice(0, end), sources, earlier, isShortening).some(
        holds,
      )
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Whether a claim says only what its cited sentences say. False in any doubt.
 * `passage` is the text around them, which tells their language and who "he" is.
 */
export function isBorneOut(
  claim: string,
  cited: CitedSentence[],
  passage: string,
): boolean {
  const own = lexiconOf(cited.map(({ sentence }) => sentence).join(' '));
  const lexicon = own.grammar === 'unknown' ? lexiconOf(passage) : own;
  const words = wordsOf(claim, lexicon);
  const sources = cited
    .map(sentence => sourceOf(sentence, passage, lexicon))
    .filter(source => source.words.length <= MOST_WORDS);
  return (
    words.length <= MOST_WORDS &&
    splitsIntoStatements(words, sources, createShorteningTest(lexicon))
  );
}
