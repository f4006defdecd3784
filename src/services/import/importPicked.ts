import { messageOf } from '../../constants/messages/general';
import { PICKER_FAILED } from '../../constants/messages/importing';
import type { PickedFile } from '../../types/device';
import type { DocumentInfo } from '../../types/document';
import type { ImportOptions, ImportReport } from '../../types/importing';
import { saveDocument } from '../library/documents';
import { explained, tryAgainLater } from '../storage/explained';
import type { StorageParts } from '../storage/parts';
import type { OnProgress } from '../storage/slices';
import { findConflict } from './findConflict';
import { hashText } from './hashText';
import { progressReporter } from './progressReporter';
import { readPickedFile } from './readPickedFile';

/** Of the progress shown. The rest is for saving. */
const READING_SHARE = 0.75;

function opens(
  { store, texts }: StorageParts,
  info: DocumentInfo,
): Promise<boolean> {
  return store
    .turn(() => texts.read(info))
    .then(
      () => true,
      () => false,
    );
}

/** Resolves to the document to open, or null if the user skips the file. */
async function importFile(
  parts: StorageParts,
  file: PickedFile,
  resolveConflict: ImportOptions['resolveConflict'],
  advance: OnProgress,
): Promise<string | null> {
  const { device, store, catalog } = parts;
  advance(0);
  const content = await readPickedFile(device, file, fraction =>
    advance(fraction * READING_SHARE),
  );
  const hashed = await hashText(device.hasher, content.text);
  const incoming = { ...content, ...hashed, isSample: false };
  advance(READING_SHARE);

  const conflict = findConflict(await store.turn(catalog.entries), incoming);
  const choice =
    conflict && (await resolveConflict({ ...conflict, fileName: file.name }));
  if (choice === 'skip') {
    return null;
  }
  const chosen = choice === 'existing' ? conflict : null;
  const id = chosen?.existing.id ?? device.newId();
  // If the existing document is damaged, saving the same text again repairs it.
  if (chosen?.kind === 'sameText' && (await opens(parts, chosen.existing))) {
    return id;
  }
  await store.turn(() =>
    saveDocument(parts, { id, ...incoming }, fraction =>
      advance(READING_SHARE + fraction * (1 - READING_SHARE)),
    ),
  );
  return id;
}

export async function importPicked(
  parts: StorageParts,
  options: ImportOptions,
): Promise<ImportReport> {
  const { signal, resolveConflict } = options;
  const { picker } = parts.device;
  // Launch clears the picker's copies, so it must be over before there are new ones.
  await parts.store.recovered();
  const files = await explained(PICKER_FAILED, () => picker.pick());
  const report: ImportReport = { documentIds: [], failures: [] };

  for (const [index, file] of files.entries()) {
    const advance = progressReporter(options, {
      fileName: file.name,
      fileNumber: index + 1,
      fileCount: files.length,
    });
    try {
      const id = await importFile(parts, file, resolveConflict, advance);
      if (id !== null) {
        report.documentIds.push(id);
      }
    } catch (error) {
      if (signal.aborted) {
        break;
      }
      report.failures.push({ fileName: file.name, message: messageOf(error) });
    }
  }

  await picker.clearCopies().catch(tryAgainLater);
  return { ...report, documentIds: [...new Set(report.documentIds)] };
}
