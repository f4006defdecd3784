import { byIndex, chunksWithin, type Chunk } from '../../chunking/chunks';
import { rankChunks } from '../../ranking/rankChunks';
import { samplingSteps } from '../../sampling/sampleChunks';
import { withPauses } from '../../sampling/steps';
import type { RunState } from '../runState';

/** Gives up to so many of the chunks to read next, in document order. */
export async function createChunkChooser(
  run: RunState,
): Promise<(count: number) => Chunk[] | Promise<Chunk[]>> {
  const { kind, question, source, task, earlier } = run;
  if (kind === 'answer') {
    const ranked = await rankChunks(source, question ?? '', run.pause);
    return count => ranked.slice(0, count).sort(byIndex);
  }
  const readBefore = earlier?.contextRanges ?? [];
  const readLast = (count: number) =>
    readBefore
      .slice(-count)
      .flatMap(range => chunksWithin(source, range))
      .sort(byIndex);
  const mayHoldMore = earlier !== null && earlier.ending !== 'complete';
  if (mayHoldMore && task.wantsAll) {
    return readLast;
  }
  return async count => {
    const alreadyRead = run.outcome().contextRanges;
    const unread = await withPauses(
      samplingSteps(source, { kind, count, alreadyRead }),
      run.pause,
    );
    const isFirst = alreadyRead === readBefore || alreadyRead.length === 0;
    if (isFirst) {
      return unread.length > 0 ? unread : readLast(count);
    }
    // References and the like are not worth a further pass.
    return unread.every(chunk => chunk.section === 'apparatus') ? [] : unread;
  };
}
