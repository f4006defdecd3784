import { readFragment } from '../../../document/snippets';
import { newestFirst } from '../../library/catalog';
import { kindOfSlice, type Info, type RunRecord } from './records';

type Run = RunRecord['run'];

function withCitationsAsRead(run: Run, info?: Info): Run {
  const items = run.items.map(({ text, supported, citations }) => ({
    text,
    citations: citations.map(cited => ({
      ...cited,
      ...readFragment(kindOfSlice(cited, info), cited),
    })),
    supported,
    wording: 'unchecked',
    term: null,
    leftOut: false,
  }));
  return { ...run, items, ending: 'complete', textLength: undefined };
}

/** In format 1 a "Read more" run held only what it added. */
function madeWhole(part: Run, earlier: Run): Run {
  const claims = [...earlier.items, ...part.items];
  const rangeByIndex = new Map(
    [earlier, part].flatMap(run =>
      run.contextChunkIndexes.map(
        (index, at) => [index, run.contextRanges[at]] as const,
      ),
    ),
  );
  const read = [...rangeByIndex].sort(([a], [b]) => a - b);
  return {
    ...part,
    items: [
      ...claims.filter(claim => claim.supported),
      ...claims.filter(claim => !claim.supported),
    ],
    contextChunkIndexes: read.map(([index]) => index),
    contextRanges: read.map(([, range]) => range),
  };
}

/** Takes all of one document's runs, and gives those of format 1 in format 2. */
export async function migratedRuns(
  records: RunRecord[],
  info: Info | undefined,
  pause: () => Promise<void>,
): Promise<Run[]> {
  const oldestFirst = newestFirst(
    records.map(record => ({ ...record, id: record.run.id })),
    // A summary comes before its parts even if the clock was set back between them.
    ({ run }) => (run.continuesRunId === null ? '' : `~${run.createdAt}`),
  ).reverse();
  const wholeSoFar = new Map<string, Run>();
  const migrated: Run[] = [];
  for (const { version, run: stored } of oldestFirst) {
    const summaryId = stored.continuesRunId ?? stored.id;
    const isDone = stored.status === 'done';
    let run = stored;
    if (version === 1) {
      const earlier = isDone && wholeSoFar.get(summaryId);
      const own = withCitationsAsRead(stored, info);
      run = earlier ? madeWhole(own, earlier) : own;
      migrated.push(run);
      await pause();
    }
    if (isDone) {
      wholeSoFar.set(summaryId, run);
    }
  }
  return migrated;
}
