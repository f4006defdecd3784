import { RUN_INTERRUPTED } from '../../constants/messages/storage';
import type { AiRun } from '../../types/run';
import type { Runs } from '../../types/services';
import type { StorageParts } from '../storage/parts';
import { deleteStored } from './deletions';

export function createRuns(parts: StorageParts): Runs {
  const { store, catalog, runFiles } = parts;
  const savedThisLaunch = new Set<string>();

  function failIfInterrupted(run: AiRun): AiRun {
    return run.status === 'pending' && !savedThisLaunch.has(run.id)
      ? { ...run, status: 'failed', error: RUN_INTERRUPTED }
      : run;
  }

  async function list(documentId: string): Promise<AiRun[]> {
    const entry = await catalog.find(documentId);
    return entry ? (await runFiles.read(entry)).map(failIfInterrupted) : [];
  }

  async function save(run: AiRun): Promise<void> {
    const entry = await catalog.find(run.documentId);
    if (entry) {
      await store.commit(...(await runFiles.saving(entry, run)));
      savedThisLaunch.add(run.id);
    }
  }

  return {
    list: documentId => store.turn(() => list(documentId)),
    save: run => store.turn(() => save(run)),
    remove: (documentId, runId) =>
      store.turn(() => deleteStored(parts, 'run', documentId, runId)),
  };
}
