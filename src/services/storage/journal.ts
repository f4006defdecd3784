import { z } from 'zod';
import { newerMessage, SUBJECTS } from '../../constants/messages/storage';
import { ExplainedError } from '../../types/errors';
import type { Folder } from './folder';
import { NewerFormatError, parseRecord, serializeRecord } from './format';
import { PENDING_DIR } from './paths';
import { encodeUtf8, type OnProgress } from './slices';

const DRAFT_FILE = `${PENDING_DIR}/journal.tmp`;
const JOURNAL_FILE = `${PENDING_DIR}/journal.json`;

export interface FileWrite {
  path: string;
  slices: Uint8Array[];
  /** Where the file that it replaces goes. Otherwise that file is removed. */
  keepOldAs?: string;
  onProgress?: OnProgress;
}

const journalRecord = z.object({
  moves: z.array(
    z.object({ from: z.string(), to: z.string(), oldTo: z.string() }),
  ),
  removals: z.array(z.string()),
});

type Journal = z.infer<typeof journalRecord>;

const NOTHING_TO_DO: Journal = { moves: [], removals: [] };

/** The journal goes first, as it must never outlive some of the files that it names. */
export async function discardPending(folder: Folder): Promise<void> {
  await folder.remove(JOURNAL_FILE);
  await folder.remove(PENDING_DIR);
}

/**
 * Does all that needs disk space and changes no stored file. Its last step, one
 * rename, decides whether the change has happened.
 */
export async function commitJournal(
  folder: Folder,
  writes: FileWrite[],
  removals: string[],
): Promise<void> {
  await discardPending(folder);
  await folder.makeDir(PENDING_DIR);
  const moves: Journal['moves'] = [];
  for (const { path, slices, keepOldAs, onProgress } of writes) {
    const from = `${PENDING_DIR}/${moves.length}.tmp`;
    await folder.write(from, slices, onProgress);
    moves.push({ from, to: path, oldTo: keepOldAs ?? `${from}.old` });
  }
  const journal = serializeRecord({ moves, removals });
  await folder.write(DRAFT_FILE, await encodeUtf8(journal));
  const parents = moves.map(({ to }) => to.slice(0, to.lastIndexOf('/')));
  for (const parent of new Set(parents)) {
    await folder.makeDir(parent);
  }
  await folder.move(DRAFT_FILE, JOURNAL_FILE);
}

function parseJournal(json: string): Journal {
  try {
    return parseRecord(json, journalRecord);
  } catch (error) {
    if (error instanceof NewerFormatError) {
      throw new ExplainedError(newerMessage(SUBJECTS.library));
    }
    // Power was lost before its bytes reached the disk, so it never took effect.
    return NOTHING_TO_DO;
  }
}

/** The journal of a change that is committed but not finished. */
export async function readJournal(folder: Folder): Promise<Journal> {
  return (await folder.exists(JOURNAL_FILE))
    ? parseJournal((await folder.read(JOURNAL_FILE)).text)
    : NOTHING_TO_DO;
}

/** Moves each file to the next path, the last first: iOS refuses to move onto a file that exists. */
async function shiftAlong(
  folder: Folder,
  [from, ...onward]: string[],
): Promise<void> {
  if (onward.length > 0 && (await folder.exists(from))) {
    await shiftAlong(folder, onward);
    await folder.move(from, onward[0]);
  }
}

/** Like `finishJournal`, it can stop at any step and be run again. */
export async function moveIntoPlace(
  folder: Folder,
  { moves }: Journal,
): Promise<void> {
  for (const { from, to, oldTo } of moves) {
    await shiftAlong(folder, [from, to, oldTo, `${from}.older`]);
  }
}

export async function finishJournal(
  folder: Folder,
  { removals }: Journal,
): Promise<void> {
  for (const path of [...removals, JOURNAL_FILE]) {
    await folder.remove(path);
  }
}
