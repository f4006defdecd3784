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

const KINDS_BY_EXTENSION = new Map<string, DocumentKind>([
  ['.pdf', 'pdf'],
  ['.txt', 'text'],
  ['.md', 'markdown'],
  ['.markdown', 'markdown'],
]);

const KINDS_BY_TYPE = new Map<string, DocumentKind>([
  ['application/pdf', 'pdf'],
  ['text/plain', 'text'],
  ['text/markdown', 'markdown'],
  ['text/x-markdown', 'markdown'],
]);

/** "Minutes 3.5" and "2301.12345v2" have none. */
const EXTENSION = /\.[a-z][a-z0-9]*$/i;
const NO_REAL_TYPE = /^$|\*|octet-stream/;
const PDF_SIGNATURE = '%PDF-';

/** The kind is null when neither the name nor the system says anything. */
function titleAndKind({ name, type }: PickedFile) {
  const extension = name.match(EXTENSION)?.[0].toLowerCase() ?? '';
  const named = KINDS_BY_EXTENSION.get(extension);
  if (named) {
    return {
      title: name.slice(0, -extension.length).trim() || name,
      kind: named,
    };
  }
  const bareType = (type ?? '').split(';')[0].trim().toLowerCase();
  const kind = KINDS_BY_TYPE.get(bareType) ?? null;
  // Many formats are reported as plain text, so only a PDF's type outranks an extension.
  if (extension ? kind !== 'pdf' : !kind && !NO_REAL_TYPE.test(bareType)) {
    throw new ImportRefusal('wrongType');
  }
  return { title: name.trim() || name, kind };
}

/** iOS and browsers take a file's type from its extension, and report none without one. */
async function kindOfContent(
  files: Readers['files'],
  path: string,
): Promise<DocumentKind> {
  const start = await files.read(path, 0, PDF_SIGNATURE.length);
  if (String.fromCharCode(...start) !== PDF_SIGNATURE) {
    throw new ImportRefusal('wrongType');
  }
  return 'pdf';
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
  const { title, kind: statedKind } = titleAndKind(file);
  refuseIfOversized(file.size);
  const path = await file.copy();
  // The picker may not know the size, or may be wrong about it.
  const byteSize = await files.size(path);
  refuseIfOversized(byteSize);
  if (byteSize === 0) {
    throw new ImportRefusal('empty');
  }
  const kind = statedKind ?? (await kindOfContent(files, path));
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
  // Some providers refuse to open an empty file.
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
