import type { Claim } from '../../types/run';
import { checkClaims } from './checkClaims';
import type { Context } from './chooseChunks';
import { reportStage, type Job } from './job';
import { repairPrompt } from './prompts';
import { readReply, type Draft } from './readReply';
import { hasCode } from './timedModel';
import { keyTerms, sharedShare } from './wording';

/** A new draft stands in for a failed one only when both are about the same thing. */
const MIN_RESEMBLANCE = 0.35;

function termsOf({ quote, claim }: Draft): Set<string> {
  return keyTerms(`${quote} ${claim}`);
}

/** The index of the candidate with most of the draft's words, or -1 when none has `minShare`. */
function closestTo(
  draft: Draft,
  candidates: Set<string>[],
  minShare = 0,
): number {
  const terms = termsOf(draft);
  const shares = candidates.map(candidate => sharedShare(terms, candidate));
  return shares.indexOf(Math.max(minShare, ...shares));
}

/**
 * Has the model quote and restate the sentence that each draft came closest to.
 * It does not see the drafts again, so it cannot pin a false claim on a true quote.
 */
async function redraft(
  job: Job,
  sentences: string[],
  failed: Draft[],
): Promise<Draft[]> {
  const terms = sentences.map(keyTerms);
  const closest = failed.map(draft => closestTo(draft, terms));
  const prompt = repairPrompt(
    job,
    sentences.filter((_, index) => closest.includes(index)),
  );
  try {
    return readReply(await job.model.ask(prompt));
  } catch (error) {
    if (hasCode(error, 'cancelled')) {
      throw error;
    }
    return [];
  }
}

/** Gives the unverified ones among the drafts' claims one more request, if there is time. */
export async function repairClaims(
  job: Job,
  { chunks, passages }: Context,
  drafts: Draft[],
  claims: Claim[],
): Promise<Claim[]> {
  // A quote that was found and did not support its claim would lead back to the same sentence.
  const clues = drafts.map((draft, index) =>
    !claims[index].supported ? draft : { ...draft, quote: '' },
  );
  const failed = clues
    .slice(0, job.task.maxClaims)
    .filter((_, index) => !claims[index].supported);
  // A repair takes about its claims' share of the time that the first reply took.
  if (
    failed.length === 0 ||
    job.model.timeUsed() * (1 + failed.length / drafts.length) > 1
  ) {
    return claims;
  }
  reportStage(job, 'repairing', chunks);
  const redrafts = await redraft(job, passages.flat(), failed);
  const mended = checkClaims(job.source, chunks, redrafts);
  const terms = redrafts.map(termsOf);
  return claims.map((claim, index) => {
    const match: Claim | undefined =
      mended[closestTo(clues[index], terms, MIN_RESEMBLANCE)];
    return !claim.supported && match?.supported ? match : claim;
  });
}
