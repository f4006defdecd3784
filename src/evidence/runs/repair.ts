import type { Claim } from '../../types/run';
import type { Chunk } from '../chunking/chunks';
import { checkClaims } from './checkClaims';
import { reportStage, type Job } from './job';
import { repairPrompt } from './prompts';
import { readReply } from './readReply';
import { hasCode } from './timedModel';
import { keyTerms, sharedShare } from './wording';

/** A mended claim may be reworded, but must still be about the same thing. */
const MIN_RESEMBLANCE = 0.3;

function closestTo<T extends { text: string }>(
  claim: Claim,
  candidates: T[],
  minShare: number,
): T | undefined {
  const terms = keyTerms(claim.text);
  const shares = candidates.map(({ text }) =>
    sharedShare(terms, keyTerms(text)),
  );
  return candidates[shares.indexOf(Math.max(minShare, ...shares))];
}

/**
 * Asks again for the quotes of the unverified claims. Only the chunk closest
 * to each goes along: a short prompt is read sooner and copied from better.
 */
export async function repairClaims(
  job: Job,
  chunks: Chunk[],
  claims: Claim[],
): Promise<Claim[]> {
  const { task, source, model } = job;
  const doubted = claims.filter(claim => !claim.supported);
  // A repair takes about its claims' share of the time that the first reply took.
  const expectedEnd = model.timeUsed() * (1 + doubted.length / claims.length);
  if (doubted.length === 0 || expectedEnd > 1) {
    return claims;
  }
  reportStage(job, 'repairing', chunks);
  const closest = doubted.map(claim => closestTo(claim, chunks, 0));
  const prompt = repairPrompt(
    task,
    chunks.filter(chunk => closest.includes(chunk)),
    doubted.map(claim => claim.text),
  );
  const reply = await model.ask(prompt).catch((error: unknown) => {
    if (hasCode(error, 'cancelled')) {
      throw error;
    }
    return '';
  });
  const mended = checkClaims(source, chunks, readReply(reply)).filter(
    claim => claim.supported,
  );
  return claims.map(claim =>
    claim.supported
      ? claim
      : (closestTo(claim, mended, MIN_RESEMBLANCE) ?? claim),
  );
}
