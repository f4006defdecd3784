import { SUBJECTS } from '../../constants/messages/storage';
import { leadOf } from '../../evidence/runs/lead';
import type { DocumentInfo, LibraryEntry } from '../../types/document';
import type { AiRun } from '../../types/run';
import { runsDir } from '../storage/paths';
import { runRecord } from '../storage/records';
import type { Store } from '../storage/store';
import { newestFirst } from './newestFirst';

/** Newest first. A run that cannot be read is reported and left out. */
export async function readRuns(
  store: Store,
  { id, title }: DocumentInfo,
): Promise<AiRun[]> {
  const names = await store.folder.list(runsDir(id));
  const runs: AiRun[] = [];
  for (const name of names.filter(each => each.endsWith('.json'))) {
    const reading = await store.readRecord(
      { path: `${runsDir(id)}/${name}`, subject: SUBJECTS.run(title) },
      runRecord,
    );
    if (reading.fault === null) {
      runs.push(reading.value.run);
    }
  }
  return newestFirst(runs, run => run.createdAt);
}

/** Adds the first lead that the runs, given newest first, hold for the current text. */
export function withLead(info: DocumentInfo, runs: AiRun[]): LibraryEntry {
  const leads = runs
    .filter(run => run.status === 'done' && run.sourceHash === info.textHash)
    .flatMap(run => leadOf(run)?.text ?? []);
  return { ...info, lead: leads[0] ?? null };
}
