import { overlaps } from '../../../document/ranges';
import type { Sentence } from '../../../types/reading';
import { withPauses } from '../../sampling/steps';
import { countWords } from '../../wording/countWords';
import { inDocumentsWords } from '../checking/checkClaim';
import { inOrder } from '../reading/passages';
import type { RunState } from '../runState';
import { costOf } from './flaws';
import { scoringSteps, type Guidance, type Scored } from './scores';
import { asSent, statementOf, type Statement } from './statements';
import { likeness } from './subjects';

interface Option extends Scored {
  statement: Statement;
  /** In the document's words, which is more if only a piece of the sentence was read. */
  words: number;
  cost: number;
}

/** A lead and three claims. */
export const FEWEST_CLAIMS = 4;
/** Kept free for each of those still to come. */
const SHORT_CLAIM_WORDS = 22;
const LONGEST_CLAIM_WORDS = 65;
/** Times the fourth power of their likeness, so that only near repeats lose much. */
const SAID_AGAIN = 9;
/** A sentence below these is not worth having just because it is short enough. */
const SHORTLIST = 20;
/** A short text's summary stops at this share of it. */
const LARGEST_SHARE = 1 / 3;

function bestFirst<T>(all: T[], scoreOf: (one: T) => number): T[] {
  return all
    .map(one => ({ one, score: scoreOf(one) }))
    .sort((a, b) => b.score - a.score)
    .map(({ one }) => one);
}

/** A document can say one thing often enough to fill a shortlist. */
function distinct(all: Scored[]): Scored[] {
  const said = new Set<string>();
  return all.filter(({ own }) => !said.has(own.said) && said.add(own.said));
}

/** The best of each of so many equal parts, in order. */
function onePerPart<T>(all: T[], parts: number, scoreOf: (one: T) => number) {
  const edge = (part: number) => Math.round((part * all.length) / parts);
  return Array.from({ length: parts }).flatMap((_, part) =>
    bestFirst(all.slice(edge(part), edge(part + 1)), scoreOf).slice(0, 1),
  );
}

/** The best to follow those chosen. All must fit untrimmed, or the last would be lost, which is often the outcome. */
function nextOf(options: Option[], chosen: Option[], wordsLeft: number) {
  const toCome = FEWEST_CLAIMS - chosen.length - 1;
  const room = Math.min(
    LONGEST_CLAIM_WORDS,
    wordsLeft - SHORT_CLAIM_WORDS * Math.max(0, toCome),
  );
  const isNew = ({ statement, own }: Option) =>
    chosen.every(
      it => !overlaps(statement, it.statement) && own.said !== it.own.said,
    );
  const ranked = bestFirst(options.filter(isNew), it => {
    const alike = Math.max(
      0,
      ...chosen.map(({ own }) => likeness(it.own, own)),
    );
    return (
      (chosen.length === 0 ? it.asLead : it.asClaim) -
      SAID_AGAIN * alike ** 4 -
      it.cost
    );
  });
  const fitting = ranked.find(it => it.words <= room);
  return toCome < 0
    ? fitting
    : (fitting ?? bestFirst(ranked, it => -it.words).at(0));
}

/** The statement for the document's main point, which leads, and then the best others in document order. */
export async function chooseSentences(
  {
    source,
    kind,
    task,
    pause,
  }: Pick<RunState, 'source' | 'kind' | 'task' | 'pause'>,
  sentences: Sentence[],
  guidance: Guidance,
): Promise<Statement[]> {
  const scored = await withPauses(
    scoringSteps(source, sentences, guidance),
    pause,
  );
  const all = scored.map(it => it.own);
  const open = scored.filter(it => guidance.isOpen(it.own.sentence));
  if (kind === 'outline') {
    const alone = (it: Scored) => it.asClaim - costOf(it.own, it.own.wordCount);
    return onePerPart(open, task.mostClaims, alone).map(it =>
      asSent(it.own.sentence),
    );
  }

  const shortlist = (scoreOf: (one: Scored) => number) =>
    distinct(bestFirst(open, scoreOf))
      .slice(0, SHORTLIST)
      .map((it): Option => {
        const statement = statementOf(all, it.own);
        const words = countWords(inDocumentsWords(source, [statement]).text);
        return { ...it, statement, words, cost: costOf(it.own, words) };
      });
  const leads = shortlist(it => it.asLead);
  await pause();
  const claims = shortlist(it => it.asClaim);

  const wordsRead = all.reduce((sum, it) => sum + it.wordCount, 0);
  const { most = Infinity } = task.words ?? {};
  const enough = task.words
    ? Math.min(task.words.enough, LARGEST_SHARE * wordsRead)
    : Infinity;
  const chosen: Option[] = [];
  let words = 0;
  while (
    chosen.length < task.mostClaims &&
    (chosen.length < FEWEST_CLAIMS || words < enough)
  ) {
    const next = nextOf(
      chosen.length === 0 ? leads : claims,
      chosen,
      most - words,
    );
    if (!next) {
      break;
    }
    chosen.push(next);
    words += next.words;
  }
  const statements = chosen.map(it => asSent(it.statement));
  return [...statements.slice(0, 1), ...inOrder(statements.slice(1))];
}
