import { ModelError } from '../../types/errors';
import type { Chunk } from '../chunking/chunks';
import { tokensOf, type ChunkChooser } from './chooseChunks';
import { emptyReplyMeaning } from './emptyReply';
import { reportStage, type Job } from './job';
import { passagesOf } from './passages';
import { passageBudget, taskPrompt } from './prompts';
import { readReply, type Draft } from './readReply';
import type { Task } from './tasks';
import { hasCode } from './timedModel';

const SHRINK_AFTER_OVERFLOW = 0.7;

function draftsOf(reply: string, task: Task): Draft[] {
  const drafts = readReply(reply);
  if (drafts.length > 0) {
    return drafts;
  }
  const meaning = emptyReplyMeaning(reply);
  if (meaning === 'nothingFound' && task.mayBeEmpty) {
    return [];
  }
  throw new ModelError(meaning === 'declined' ? 'declined' : 'failed');
}

/** Has the model read as many chunks as it can take, and gives those with what it wrote. */
export async function requestDrafts(
  job: Job,
  choose: ChunkChooser,
  budget = passageBudget(job),
): Promise<{ chunks: Chunk[]; drafts: Draft[] }> {
  const chunks = choose(budget);
  if (chunks.length === 0) {
    return { chunks, drafts: [] };
  }
  reportStage(job, 'reading', chunks);
  try {
    const reply = await job.model.ask(taskPrompt(job, passagesOf(chunks)));
    return { chunks, drafts: draftsOf(reply, job.task) };
  } catch (error) {
    if (hasCode(error, 'overflow') && chunks.length > 1) {
      return requestDrafts(
        job,
        choose,
        tokensOf(chunks) * SHRINK_AFTER_OVERFLOW,
      );
    }
    throw error;
  }
}
