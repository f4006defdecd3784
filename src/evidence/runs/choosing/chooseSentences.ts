import { unpaged } from '../../../document/pages';
import { sentencesIn } from '../../../document/sentences';
import type { Sentence } from '../../../types/reading';
import { countWords } from '../../wording/countWords';
import {
  FEWEST_CLAIMS,
  SHORT_CLAIM_WORDS,
  wordsIn,
} from '../checking/claimList';
import { inOrder } from '../reading/passages';
import type { RunState } from '../runState';
import {
  SENTENCES_A_TURN,
  subjectsOf,
  weighSentences,
  type Candidate,
  type Subjects,
} from './candidates';

const NOTED_IN_LEAD = 2.5;
const NOTED = 1.6;
/** Earlier notes are not kept, so for "Read more" their sentences count as this close. */
const NOTED_BEFORE = 0.5;
/** What is left of a noted subject once a chosen sentence has it. */
const FADING = 0.5;
/** A subject that one sentence in so many has, such as the hero's name, tells little. */
const COMMON = 8;
const SAID_AGAIN = 2.5;
/** So that a summary has the document's start and its outcome. */
const SECTION_NOT_YET_CITED = 0.3;
/** All must fit untrimmed, or the last would be lost, which is often the outcome. */
const TOO_LONG = 10;

/** From 0 to 1, how closely a sentence says what was noted and is not yet `said`. */
function closenessTo(noted: Subjects, candidates: Candidate[]) {
  const wanted = new Set([...noted.terms, ...noted.pairs]);
  const uses = new Map<string, number>();
  const shared = new Map(
    candidates.map(candidate => {
      const { terms, pairs } = candidate;
      const own = terms.concat(pairs).filter(it => wanted.has(it));
      own.forEach(it => uses.set(it, (uses.get(it) ?? 0) + 1));
      return [candidate, own];
    }),
  );
  const rarity = (subject: string) =>
    (subject.includes(' ') ? 0.5 : 1) *
    Math.log(1 + candidates.length / (COMMON * (uses.get(subject) ?? 1)));
  const raw = (candidate: Candidate, said?: Set<string>) =>
    (shared.get(candidate) ?? []).reduce(
      (sum, it) => sum + rarity(it) * (said?.has(it) ? FADING : 1),
      0,
    ) / Math.sqrt(candidate.terms.length + 12);
  const closest = Math.max(...candidates.map(it => raw(it))) || 1;
  return (candidate: Candidate, said?: Set<string>) =>
    raw(candidate, said) / closest;
}

/** `terms` are those of the first that the second may have. */
function likeness(a: Candidate, b: Candidate, terms: string[]): number {
  const shared = terms.filter(term => b.terms.includes(term)).length;
  return shared / (Math.min(a.terms.length, b.terms.length) + 2);
}

type Score = (candidate: Candidate) => number;

/** Finds the first candidate with the best score, and scores only those whose `highest` could beat it. */
function createContest(run: RunState, candidates: Candidate[], highest: Score) {
  const ranked = candidates
    .map((candidate, at) => ({ at, limit: highest(candidate) }))
    .sort((a, b) => b.limit - a.limit);
  return async (scoreOf: Score) => {
    let best = { at: 0, score: -Infinity };
    for (let rank = 0; ranked[rank]?.limit >= best.score; rank++) {
      const { at } = ranked[rank];
      const score = scoreOf(candidates[at]);
      if (score > best.score || (score === best.score && at < best.at)) {
        best = { at, score };
      }
      if (rank % SENTENCES_A_TURN === 0) {
        await run.pause();
      }
    }
    return candidates[best.at];
  };
}

/** The best sentence of each of the document's parts, in order. */
function onePerPart(
  candidates: Candidate[],
  parts: number,
  score: Score,
): Sentence[] {
  const edge = (part: number) => Math.round((part * candidates.length) / parts);
  return Array.from({ length: parts }).flatMap((_, part) =>
    candidates
      .slice(edge(part), edge(part + 1))
      .sort((a, b) => score(b) - score(a))
      .slice(0, 1)
      .map(({ sentence }) => sentence),
  );
}

/**
 * The sentences that best say what the model noted: the one for its first
 * point, which leads, and then the others in document order.
 */
export async function chooseSentences(
  run: RunState,
  sentences: Sentence[],
  notes: string[],
  earlier: { lead?: string; sentences: Sentence[] },
): Promise<Sentence[]> {
  if (sentences.length === 0) {
    return [];
  }
  const { candidates, stopWords } = await weighSentences(run, sentences);
  const closeness = (text: string) =>
    closenessTo(subjectsOf(text, stopWords), candidates);
  const note = unpaged('text', notes[0] ?? '');
  const [mainPoint] = sentencesIn(note, { start: 0, end: note.text.length });
  const toMainPoint = closeness(earlier.lead ?? mainPoint?.text ?? '');
  const toNewNotes = closeness(notes.join('\n'));
  const chosenBefore = new Set(earlier.sentences.map(({ start }) => start));
  const toNotes = (it: Candidate, said?: Set<string>) =>
    Math.max(
      toNewNotes(it, said),
      chosenBefore.has(it.sentence.start) ? NOTED_BEFORE : 0,
    );
  if (run.kind === 'outline') {
    return onePerPart(
      candidates,
      run.task.mostClaims,
      it => it.worth() + NOTED * toNotes(it),
    );
  }
  // A document's own summary opens with its main point, so that place counts twice.
  const asLead = (it: Candidate, worth: number) =>
    worth +
    NOTED_IN_LEAD * toMainPoint(it) +
    toNotes(it) +
    (it.place.section === 'summary' ? it.place.worth : 0);
  const bestLead = createContest(run, candidates, it =>
    asLead(it, it.highestWorth),
  );
  const chosen = [await bestLead(it => asLead(it, it.worth()))];
  const bestOther = createContest(
    run,
    candidates,
    it =>
      it.highestWorth +
      NOTED * toNotes(it) +
      (it.place.section ? SECTION_NOT_YET_CITED : 0),
  );

  const { mostClaims, words } = run.task;
  const most = Math.min(mostClaims, candidates.length);
  // One more than a summary needs, in case the model passes one over.
  const missing = () => Math.max(0, FEWEST_CLAIMS + 1 - chosen.length);
  const length = () => wordsIn(chosen.map(it => it.sentence));
  while (
    chosen.length < most &&
    (missing() > 0 || length() < (words?.enough ?? Infinity))
  ) {
    const room =
      (words?.most ?? Infinity) -
      length() -
      SHORT_CLAIM_WORDS * Math.max(0, missing() - 1);
    const said = new Set(chosen.flatMap(it => [...it.terms, ...it.pairs]));
    const cited = [null, ...chosen.map(it => it.place.section)];
    chosen.push(
      await bestOther(it => {
        if (chosen.includes(it)) {
          return -Infinity;
        }
        const saidAgain = it.terms.filter(term => said.has(term));
        const alike = Math.max(
          ...chosen.map(other => likeness(it, other, saidAgain)),
        );
        return (
          it.worth() +
          NOTED * toNotes(it, said) +
          (cited.includes(it.place.section) ? 0 : SECTION_NOT_YET_CITED) -
          SAID_AGAIN * alike ** 2 -
          (countWords(it.sentence.text) > room ? TOO_LONG : 0)
        );
      }),
    );
  }
  const [lead, ...others] = chosen.map(({ sentence }) => sentence);
  return [lead, ...inOrder(others)];
}
