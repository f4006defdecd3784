import { z } from 'zod';
import { SUBJECTS } from '../../constants/messages/storage';
import type { FileWrite } from './change';
import type { Folder } from './folder';
import { NewerFormatError, parseRecord, serializeRecord } from './format';
import {
  foldersAbove,
  isWithin,
  LIBRARY_DIR,
  nameOf,
  parentOf,
  PENDING_DIR,
} from './paths';
import { UnusableFile } from './problems';
import { decodeUtf8, encodeUtf8 } from './slices';

const DRAFT_FILE = `${PENDING_DIR}/journal.tmp`;
const JOURNAL_FILE = `${PENDING_DIR}/journal.json`;

const journalRecord = z.object({
  moves: z.array(
    z.object({
      from: z.string(),
      to: z.string(),
      /** Where the file that it replaces goes. Otherwise that file is removed. */
      oldTo: z.string().optional(),
    }),
  ),
  removals: z.array(z.string()),
});

type Journal = z.infer<typeof journalRecord>;
type Move = Journal['moves'][number];

/** A new file is named after its destination, so that it can do without the journal. */
const moveTo = (to: string): Move => ({
  from: `${PENDING_DIR}/${to.replaceAll('/', '~')}`,
  to,
});

async function makeDestinations(folder: Folder, moves: Move[]): Promise<void> {
  for (const parent of new Set(moves.map(({ to }) => parentOf(to)))) {
    await folder.makeDir(parent);
  }
}

async function flushNames(folder: Folder, paths: string[]): Promise<void> {
  for (const dir of new Set(paths.flatMap(foldersAbove))) {
    await folder.flush(dir);
  }
}

/** The journal goes first, as it must never outlive some of the files that it names. */
export async function discardPending(folder: Folder): Promise<void> {
  if (await folder.exists(PENDING_DIR)) {
    await folder.remove(JOURNAL_FILE);
    await folder.remove(PENDING_DIR);
  }
}

/**
 * Does all that needs disk space and changes no stored file. Its last step, one
 * rename, decides whether the change has happened.
 */
export async function commitJournal(
  folder: Folder,
  writes: (FileWrite & Pick<Move, 'oldTo'>)[],
  removals: string[],
): Promise<void> {
  await discardPending(folder);
  await folder.makeDir(PENDING_DIR);
  const moves: Move[] = [];
  for (const { path, slices, oldTo, onProgress } of writes) {
    const move = { ...moveTo(path), oldTo };
    await folder.write(move.from, slices, onProgress);
    await folder.flush(move.from);
    moves.push(move);
  }
  const journal = serializeRecord({ moves, removals });
  await folder.write(DRAFT_FILE, await encodeUtf8(journal));
  await folder.flush(DRAFT_FILE);
  await makeDestinations(folder, moves);
  await folder.move(DRAFT_FILE, JOURNAL_FILE);
}

/** While the draft is there, Android was copying it in place of a rename, and never committed. */
function inPlaceOfDamagedJournal(names: string[]): Journal | null {
  const destinations = names
    .map(name => name.replaceAll('~', '/'))
    .filter(path => isWithin(path, LIBRARY_DIR));
  return names.includes(nameOf(DRAFT_FILE))
    ? null
    : { moves: destinations.map(moveTo), removals: [] };
}

/** The journal of a change that is committed but not finished. */
export async function readJournal(folder: Folder): Promise<Journal | null> {
  const names = await folder.list(PENDING_DIR);
  const slices =
    names.includes(nameOf(JOURNAL_FILE)) && (await folder.read(JOURNAL_FILE));
  if (!slices) {
    return null;
  }
  try {
    return parseRecord(await decodeUtf8(slices), journalRecord);
  } catch (error) {
    if (error instanceof NewerFormatError) {
      throw new UnusableFile('newer', SUBJECTS.library);
    }
    return inPlaceOfDamagedJournal(names);
  }
}

/** Like `finishJournal`, it can stop at any step and be run again. */
export async function moveIntoPlace(
  folder: Folder,
  { moves }: Journal,
): Promise<void> {
  // iOS refuses to move onto a file that exists.
  async function replace(from: string, to: string): Promise<void> {
    await folder.remove(to);
    await folder.move(from, to);
  }

  await flushNames(folder, [JOURNAL_FILE]);
  // A power cut may have undone the folders that were made before the commit.
  await makeDestinations(folder, moves);
  const names = await folder.list(PENDING_DIR);
  const left = moves.filter(({ from }) => names.includes(nameOf(from)));
  for (const { from, to, oldTo } of left) {
    if (oldTo && (await folder.exists(to))) {
      await replace(to, oldTo);
    }
    await replace(from, to);
  }
}

export async function finishJournal(
  folder: Folder,
  { moves, removals }: Journal,
): Promise<void> {
  await flushNames(
    folder,
    moves.map(({ to }) => to),
  );
  await folder.removeForGood(removals);
  await folder.remove(JOURNAL_FILE);
}
