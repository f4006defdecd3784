import { inOrder } from '../../src/evidence/runs/reading/passages';
import {
  readInPasses,
  type Pass,
} from '../../src/evidence/runs/reading/readInPasses';
import { sentenceList } from '../../src/evidence/runs/reading/sentenceList';
import type { RunState } from '../../src/evidence/runs/runState';
import { writeFromSentences } from '../../src/evidence/runs/writeFromSentences';
import { writeFromPassages } from '../../src/evidence/runs/writeFromPassages';
import type { Sentence } from '../../src/types/reading';

const WANTED =
  'its main point and its most important results, decisions or events';

const POINTING: Pass<Sentence[]> = {
  replyTokens: 20,
  promptFor(sentences) {
    const numbered = sentences.map((sentence, at) => ({
      ...sentence,
      text: `[${at + 1}] ${sentence.text}`,
    }));
    return `${sentenceList(numbered)}\n\nWhich 5 sentences would make the best summary of the whole document? Choose those that state ${WANTED}. Reply with only their numbers, the most important first, as a JSON list.`;
  },
  isEnough: soFar => /\d\s*\]/.test(soFar),
  read: (reply, sentences) =>
    (reply.match(/\d+/g) ?? []).flatMap(at => sentences[Number(at) - 1] ?? []),
};

/** Ways of making a summary, to compare the app's with. */
export const OTHER_DESIGNS: Record<string, (run: RunState) => Promise<void>> = {
  /** The model picks numbered sentences in each pass, and writes from the best of each. */
  async pointing(run) {
    const { answers } = await readInPasses(run, POINTING);
    const [lead, ...others] = answers
      .flatMap(picks => picks.map((sentence, rank) => ({ sentence, rank })))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, run.task.mostClaims)
      .map(({ sentence }) => sentence);
    await writeFromSentences(run, lead ? [lead, ...inOrder(others)] : []);
  },

  /** The model reads what fits one request, and picks and writes in one go. */
  'one-request': run =>
    writeFromPassages({
      ...run,
      task: {
        ...run.task,
        request: count =>
          `Find the ${count} sentences that best summarize the whole document: those that state ${WANTED}. Put the main point first.`,
      },
    }),
};
