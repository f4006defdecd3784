import { SAMPLE_TEXT, SAMPLE_TITLE } from '../../../assets/sample/sample';
import { DOCUMENT_GONE } from '../../constants/messages/general';
import { unpaged } from '../../document/pages';
import { libraryLead } from '../../evidence/results/lead';
import type { DocumentInfo } from '../../types/document';
import { ExplainedError } from '../../types/errors';
import { verifyingClipsAgainst } from '../board/verifyClips';
import { hashText } from '../import/hashText';
import type { StorageParts } from '../storage/parts';
import { byteLengthOf, type OnProgress } from '../storage/slices';
import type { EncodedText } from './texts';
import { freeTitle, titleKeysOf, titleProblem } from './titles';

// Call each of these inside a turn.

export type IncomingDocument = EncodedText &
  Pick<DocumentInfo, 'title' | 'isSample' | 'textHash' | 'byteSize'>;

/** Adds the document, replaces the one with its id or, given the same text again, repairs it. */
export async function saveDocument(
  parts: StorageParts,
  id: string,
  incoming: IncomingDocument,
  onProgress?: OnProgress,
): Promise<void> {
  const { device, store, catalog, texts, runFiles } = parts;
  const { kind, textHash, byteSize, text, pageStarts } = incoming;
  const others = catalog.allBut(id);
  const old = await catalog.find(id);
  const repaired = old?.textHash === textHash ? old : undefined;
  const purges = old !== repaired;
  const { title, unnumberedTitle } =
    old ?? freeTitle(incoming.title, titleKeysOf(others));
  const info: DocumentInfo = {
    id,
    title,
    unnumberedTitle,
    kind,
    isSample: (repaired ?? incoming).isSample,
    importedAt: repaired?.importedAt ?? device.now().toISOString(),
    textHash,
    byteSize,
  };
  const entry = {
    ...info,
    lead: old ? libraryLead(await runFiles.read(old), textHash) : null,
    pageCount: pageStarts.length || null,
  };
  await store.commit(
    await texts.saving(info, incoming, { purges, onProgress }),
    await (repaired
      ? catalog.updating(entry)
      : catalog.changeTo([entry, ...others], { purges })),
    await verifyingClipsAgainst(parts, { id, title, text, textHash }),
  );
}

export async function renameDocument(
  { store, catalog, texts, clipFile }: StorageParts,
  id: string,
  typed: string,
): Promise<void> {
  const old = await catalog.find(id);
  const problem = titleProblem(typed);
  if (!old || problem) {
    throw new ExplainedError(problem ?? DOCUMENT_GONE);
  }
  const wanted = typed.trim().replace(/\s+/g, ' ');
  const titled = freeTitle(wanted, titleKeysOf(catalog.allBut(id)));
  if (titled.title !== old.title) {
    await store.commit(
      await texts.retitling(old, titled),
      await catalog.updating({ ...old, ...titled }, { purges: true }),
      await clipFile.retitling(id, titled.title),
    );
  }
}

export async function addSample(parts: StorageParts): Promise<string> {
  const { device, catalog } = parts;
  const present = (await catalog.entries()).find(entry => entry.isSample);
  if (present) {
    return present.id;
  }
  const hashed = await hashText(device.hasher, SAMPLE_TEXT);
  const id = device.newId();
  await saveDocument(parts, id, {
    ...unpaged('markdown', SAMPLE_TEXT),
    ...hashed,
    title: SAMPLE_TITLE,
    isSample: true,
    byteSize: byteLengthOf(hashed.slices),
  });
  return id;
}
