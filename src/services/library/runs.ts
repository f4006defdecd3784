import { RUN_INTERRUPTED } from '../../constants/messages/storage';
import type { LibraryEntry } from '../../types/document';
import type { AiRun } from '../../types/run';
import type { Runs } from '../../types/services';
import { recordWrite, type Change } from '../storage/change';
import type { StorageParts } from '../storage/parts';
import { runFile } from '../storage/paths';
import { newestFirst } from './newestFirst';
import { readRuns, withLead } from './runFiles';

export function createRuns({ store, catalog }: StorageParts): Runs {
  const savedThisLaunch = new Set<string>();
  // The screens list one document's runs again after every change.
  let recent: { documentId: string; runs: AiRun[] } | undefined;

  function failIfInterrupted(run: AiRun): AiRun {
    return run.status === 'pending' && !savedThisLaunch.has(run.id)
      ? { ...run, status: 'failed', error: RUN_INTERRUPTED }
      : run;
  }

  async function runsOf(entry: LibraryEntry): Promise<AiRun[]> {
    if (recent?.documentId !== entry.id) {
      recent = { documentId: entry.id, runs: await readRuns(store, entry) };
    }
    return recent.runs;
  }

  /** Commits the change together with the lead that the resulting runs give the Library. */
  async function commit(entry: LibraryEntry, change: Change, runs: AiRun[]) {
    const updated = withLead(entry, runs);
    await store.commit(
      change,
      { onCommit: () => (recent = { documentId: entry.id, runs }) },
      updated.lead === entry.lead ? {} : await catalog.updating(updated),
    );
  }

  async function list(documentId: string): Promise<AiRun[]> {
    const entry = await catalog.find(documentId);
    return entry ? (await runsOf(entry)).map(failIfInterrupted) : [];
  }

  async function save(run: AiRun): Promise<void> {
    const entry = await catalog.find(run.documentId);
    if (!entry) {
      return;
    }
    const others = (await runsOf(entry)).filter(({ id }) => id !== run.id);
    await commit(
      entry,
      {
        writes: [await recordWrite(runFile(entry.id, run.id), { run })],
        onCommit: () => savedThisLaunch.add(run.id),
      },
      newestFirst([run, ...others], each => each.createdAt),
    );
  }

  async function remove(documentId: string, runId: string): Promise<void> {
    const entry = await catalog.find(documentId);
    if (!entry) {
      return;
    }
    const runs = await runsOf(entry);
    await commit(
      entry,
      { removals: [runFile(documentId, runId)] },
      runs.filter(run => run.id !== runId),
    );
  }

  return {
    list: documentId => store.turn(() => list(documentId)),
    save: run => store.turn(() => save(run)),
    remove: (documentId, runId) => store.turn(() => remove(documentId, runId)),
  };
}
