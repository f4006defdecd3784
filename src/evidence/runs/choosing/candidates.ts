import { stopWordsFor } from '../../../document/fold/terms';
import type { Sentence } from '../../../types/reading';
import { countWords } from '../../wording/countWords';
import { lexiconOf } from '../../wording/language';
import type { Lexicon } from '../../wording/lexicons/lexicon';
import { is, wordsOf } from '../../wording/words';
import type { RunState } from '../runState';
import { placeOf, type Place } from './place';
import { signsIn } from './signs';
import { subjectsOf, type Subjects } from './subjects';
import { weighed, worthOf, type Worth } from './worth';

export interface Candidate extends Subjects {
  sentence: Sentence;
  words: number;
  place: Place;
  /** It opens with a word such as "he" or "but". */
  leansBack: boolean;
  /** By its form and place, whatever it is about. */
  worth: Worth;
}

const SIGNPOST = worthOf(0.3, 0.3);
const EARLY_SIGNPOST = worthOf(0, 2);
const LEANING_BACK = worthOf(-0.2);
const NOT_PROSE = worthOf(-2);
const FULL_LENGTH = worthOf(0.6);
const TOO_SHORT = worthOf(-1.5);
const TOO_LONG = worthOf(-0.8);
const WORDS = { fewest: 8, full: 25, most: 35 };
const PROSE = ['paragraph', 'listItem', 'quote'];
const SENTENCES_A_TURN = 60;

function withoutSpeaker({ text, speaker }: Sentence): string {
  const label = `${speaker}: `;
  return text.startsWith(label) ? text.slice(label.length) : text;
}

/** Remembers first words, since few differ and reading one is slow. */
function createPointingTest(lexicon: Lexicon) {
  const known = new Map<string, boolean>();
  return (sentence: string) => {
    const first = sentence.slice(0, 16).split(' ')[0];
    const points =
      known.get(first) ??
      is(wordsOf(first, lexicon)[0], 'pronoun', 'and', 'contrast');
    known.set(first, points);
    return points;
  };
}

export async function weighSentences(run: RunState, sentences: Sentence[]) {
  const middle = Math.floor(sentences.length / 2);
  const taste = sentences
    .slice(Math.max(0, middle - 4), middle + 4)
    .map(({ text }) => text)
    .join(' ');
  const stopWords = stopWordsFor(taste);
  const pointsBack = createPointingTest(lexiconOf(taste));
  const candidates: Candidate[] = [];
  for (const sentence of sentences) {
    const said = withoutSpeaker(sentence);
    const words = countWords(said);
    const place = placeOf(run.source, sentence);
    const { terms, pairs } = subjectsOf(said, stopWords);
    const { signposts, ...signs } = signsIn({
      text: said,
      kind: sentence.kind,
    });
    const leansBack = signposts === 0 && pointsBack(said);
    const worth = weighed([
      [place.worth, 1],
      [signs.worth, 1],
      [SIGNPOST, signposts],
      [EARLY_SIGNPOST, Math.min(1, signposts) * place.earliness],
      [LEANING_BACK, +leansBack],
      [NOT_PROSE, +!PROSE.includes(sentence.kind)],
      [FULL_LENGTH, Math.min(1, words / WORDS.full)],
      [TOO_SHORT, +(words < WORDS.fewest)],
      [TOO_LONG, Math.max(0, words / WORDS.most - 1)],
    ]);
    candidates.push({ terms, pairs, sentence, words, place, leansBack, worth });
    if (candidates.length % SENTENCES_A_TURN === 0) {
      await run.pause();
    }
  }
  return { candidates, stopWords };
}
