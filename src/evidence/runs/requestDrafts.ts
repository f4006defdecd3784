import { ModelError } from '../../types/errors';
import type { ChunkChooser, Context } from './chooseChunks';
import { emptyReplyMeaning } from './emptyReply';
import { reportStage, type Job } from './job';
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
): Promise<{ context: Context; drafts: Draft[] }> {
  const context = choose(budget);
  const { chunks, passages, tokens } = context;
  if (chunks.length === 0) {
    return { context, drafts: [] };
  }
  reportStage(job, 'reading', chunks);
  try {
    const reply = await job.model.ask(taskPrompt(job, passages));
    return { context, drafts: draftsOf(reply, job.task) };
  } catch (error) {
    if (hasCode(error, 'overflow') && chunks.length > 1) {
      return requestDrafts(job, choose, tokens * SHRINK_AFTER_OVERFLOW);
    }
    throw error;
  }
}
