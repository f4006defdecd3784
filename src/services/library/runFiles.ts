import { SUBJECTS } from '../../constants/messages/storage';
import { libraryLead } from '../../evidence/results/lead';
import type { DocumentInfo, LibraryEntry } from '../../types/document';
import type { AiRun } from '../../types/run';
import { recordWrite, type Change, type Purging } from '../storage/change';
import { runFile } from '../storage/paths';
import { runRecord } from '../storage/records';
import type { Store } from '../storage/store';
import { newestFirst, type Catalog } from './catalog';

export type RunFiles = ReturnType<typeof createRunFiles>;

export function createRunFiles(store: Store, catalog: Catalog) {
  // The screens list one document's runs again after every change.
  let recent: { documentId: string; runs: AiRun[] } | undefined;

  async function load({ id, title }: DocumentInfo): Promise<AiRun[]> {
    const runs: AiRun[] = [];
    for (const path of await store.runPaths(id)) {
      const { fault, value } = await store.readRecord(path, runRecord);
      if (fault === null) {
        runs.push(value.run);
      } else if (fault !== 'missing') {
        store.problems.reportUnusable(path, fault, SUBJECTS.run(title));
      }
    }
    return newestFirst(runs, run => run.createdAt);
  }

  /** Newest first. A damaged run is reported and left out. */
  async function read(info: DocumentInfo): Promise<AiRun[]> {
    if (recent?.documentId !== info.id) {
      recent = { documentId: info.id, runs: await load(info) };
    }
    return recent.runs;
  }

  /** Keeps the Library's lead in step with the runs. */
  async function changeTo(
    entry: LibraryEntry,
    runs: AiRun[],
    purging?: Purging,
  ): Promise<Change[]> {
    const lead = libraryLead(runs, entry.textHash);
    return [
      { onCommit: () => (recent = { documentId: entry.id, runs }) },
      purging || lead !== entry.lead
        ? await catalog.updating({ ...entry, lead }, purging)
        : {},
    ];
  }

  const allBut = async (entry: LibraryEntry, runId: string) =>
    (await read(entry)).filter(run => run.id !== runId);

  return {
    read,
    async saving(entry: LibraryEntry, run: AiRun): Promise<Change[]> {
      const runs = [run, ...(await allBut(entry, run.id))];
      return [
        { writes: [await recordWrite(runFile(entry.id, run.id), { run })] },
        ...(await changeTo(
          entry,
          newestFirst(runs, each => each.createdAt),
        )),
      ];
    },
    removing: async (entry: LibraryEntry, runId: string): Promise<Change[]> => [
      { removals: [runFile(entry.id, runId)] },
      ...(await changeTo(entry, await allBut(entry, runId), { purges: true })),
    ],
    forget: () => (recent = undefined),
  };
}
