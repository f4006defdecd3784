import { MAX_FILE_BYTES } from '../../constants/limits';
import { unpaged } from '../../document/pages';
import type { Device, PickedFile } from '../../types/device';
import type {
  DocumentInfo,
  DocumentKind,
  SourceText,
} from '../../types/document';
import { PdfError } from '../../types/errors';
import type { OnProgress } from '../storage/slices';
import { ImportRefusal } from './ImportRefusal';
import { readPdfFile } from './readPdfFile';
import { readTextFile } from './readTextFile';

type Readers = Pick<Device, 'files' | 'pdfText'>;
type FileContent = SourceText & Pick<DocumentInfo, 'title' | 'byteSize'>;

const KINDS = new Map<string, DocumentKind>([
  ['.pdf', 'pdf'],
  ['.txt', 'text'],
  ['.md', 'markdown'],
  ['.markdown', 'markdown'],
]);

function titleAndKind(name: string): Pick<DocumentInfo, 'title' | 'kind'> {
  const dot = name.lastIndexOf('.');
  const kind = KINDS.get(name.slice(dot).toLowerCase());
  if (!kind) {
    throw new ImportRefusal('wrongType');
  }
  return { title: name.slice(0, dot).trim() || name, kind };
}

function refuseIfOversized(size: number | null): void {
  if (size !== null && size > MAX_FILE_BYTES) {
    throw new ImportRefusal('tooLarge');
  }
}

async function readContent(
  { files, pdfText }: Readers,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<FileContent> {
  const { title, kind } = titleAndKind(file.name);
  refuseIfOversized(file.size);
  const path = await file.copy();
  // The picker may not know the size, or may be wrong about it.
  const byteSize = await files.size(path);
  refuseIfOversized(byteSize);
  if (byteSize === 0) {
    throw new ImportRefusal('empty');
  }
  const source =
    kind === 'pdf'
      ? await readPdfFile(pdfText, path, onProgress)
      : unpaged(kind, await readTextFile(files, path, onProgress));
  return { ...source, title, byteSize };
}

function refusalFor(cause: unknown, file: PickedFile): ImportRefusal {
  if (cause instanceof ImportRefusal) {
    return cause;
  }
  if (cause instanceof PdfError) {
    const reason = cause.code === 'locked' ? 'lockedPdf' : 'damagedPdf';
    return new ImportRefusal(reason, { cause });
  }
  // Android's picker fails to copy an empty file.
  return new ImportRefusal(file.size === 0 ? 'empty' : 'unreadable', { cause });
}

/** Turns a picked file into the text to store, or rejects with an `ImportRefusal`. */
export async function readPickedFile(
  readers: Readers,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<FileContent> {
  try {
    return await readContent(readers, file, onProgress);
  } catch (cause) {
    throw refusalFor(cause, file);
  }
}
