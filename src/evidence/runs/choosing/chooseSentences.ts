import { overlaps } from '../../../document/ranges';
import type { Sentence } from '../../../types/reading';
import { withPauses } from '../../sampling/steps';
import { countWords } from '../../wording/countWords';
import { inOrder } from '../reading/passages';
import type { RunState } from '../runState';
import { weighSentences, type Candidate } from './candidates';
import { scoringSteps, type Guidance } from './scores';
import { statementOf, type Statement } from './statements';

/** A lead and three claims. */
export const FEWEST_CLAIMS = 4;
/** Kept free for each of those still to come. */
const SHORT_CLAIM_WORDS = 18;
const SAID_AGAIN = 3;
/** For each word of the neighbours that a sentence needs. */
const BORROWED_WORD = 0.02;
/** All must fit untrimmed, or the last would be lost, which is often the outcome. */
const TOO_LONG = 20;
/** Only so many are weighed again after each choice. */
const SHORTLIST = 60;

function bestFirst<T>(all: T[], scoreOf: (one: T) => number): T[] {
  return all
    .map(one => ({ one, score: scoreOf(one) }))
    .sort((a, b) => b.score - a.score)
    .map(({ one }) => one);
}

function likeness(a: Candidate, b: Candidate): number {
  const shared = a.terms.filter(term => b.terms.includes(term)).length;
  return shared / (Math.min(a.terms.length, b.terms.length) + 2);
}

/** The best of each of so many equal parts, in order. */
function onePerPart<T>(all: T[], parts: number, scoreOf: (one: T) => number) {
  const edge = (part: number) => Math.round((part * all.length) / parts);
  return Array.from({ length: parts }).flatMap((_, part) =>
    bestFirst(all.slice(edge(part), edge(part + 1)), scoreOf).slice(0, 1),
  );
}

/**
 * The statements that best say what the model noted: the one for its main
 * point, which leads, and then the others in document order.
 */
export async function chooseSentences(
  run: RunState,
  sentences: Sentence[],
  guidance: Guidance,
): Promise<Statement[]> {
  const { mostClaims, words: { enough = Infinity, most = Infinity } = {} } =
    run.task;
  const { candidates, stopWords } = await weighSentences(run, sentences);
  const worth = await withPauses(
    scoringSteps(candidates, stopWords, guidance),
    run.pause,
  );
  const scored = candidates.map(own => ({ own, ...worth(own) }));
  if (run.kind === 'outline') {
    return onePerPart(scored, mostClaims, it => it.asClaim).map(
      it => it.own.sentence,
    );
  }

  const shortlist = (best: typeof scored) =>
    best.slice(0, SHORTLIST).map(it => {
      const statement = statementOf(run.source, candidates, it.own);
      return { ...it, statement, words: countWords(statement.text) };
    });
  const leads = shortlist(bestFirst(scored, it => it.asClaim + it.asLead));
  let open = shortlist(bestFirst(scored, it => it.asClaim));
  const chosen: typeof open = [];
  const said = new Set<string>();
  let words = 0;

  function scoreNow(it: (typeof open)[number]): number {
    const toCome = Math.max(0, FEWEST_CLAIMS - chosen.length - 1);
    const fits = words + it.words + SHORT_CLAIM_WORDS * toCome <= most;
    const alike = Math.max(
      0,
      ...chosen.map(({ own }) => likeness(it.own, own)),
    );
    return (
      worth(it.own, said).asClaim +
      (chosen.length === 0 ? it.asLead : 0) -
      SAID_AGAIN * alike ** 2 -
      BORROWED_WORD * (it.words - it.own.words) -
      (fits ? 0 : TOO_LONG)
    );
  }

  while (
    open.length > 0 &&
    chosen.length < mostClaims &&
    (chosen.length < FEWEST_CLAIMS || words < enough)
  ) {
    await run.pause();
    const [best] = bestFirst(chosen.length === 0 ? leads : open, scoreNow);
    chosen.push(best);
    words += best.words;
    [...best.own.terms, ...best.own.pairs].forEach(it => said.add(it));
    open = open.filter(
      ({ statement }) =>
        !overlaps(statement, best.statement) &&
        statement.text !== best.statement.text,
    );
  }
  const statements = chosen.map(it => it.statement);
  return [...statements.slice(0, 1), ...inOrder(statements.slice(1))];
}
