import { z } from 'zod';
import { FORMAT_VERSION } from '../../constants/version';
import type { Clip } from '../../types/clip';
import type { DocumentInfo, LibraryEntry } from '../../types/document';
import type { PrintMark } from '../../types/printMarks';
import type { AiRun, Ending, RunKind, Wording } from '../../types/run';
import type { Settings } from '../../types/settings';

type Unchecked<T> = Partial<Record<keyof T, unknown>> | null;

/** For lists of thousands, where a schema would cost more than reading them. */
const longList = <T>(isItem: (value: unknown) => boolean) =>
  z.custom<T[]>(value => Array.isArray(value) && value.every(isItem));

function isDocumentInfo(value: unknown): boolean {
  const info = value as Unchecked<DocumentInfo>;
  return (
    typeof info?.id === 'string' &&
    typeof info.title === 'string' &&
    typeof (info.unnumberedTitle ?? '') === 'string' &&
    (info.kind === 'pdf' || info.kind === 'text' || info.kind === 'markdown') &&
    typeof info.isSample === 'boolean' &&
    typeof info.importedAt === 'string' &&
    !Number.isNaN(Date.parse(info.importedAt)) &&
    typeof info.textHash === 'string' &&
    typeof info.byteSize === 'number'
  );
}

function isLibraryEntry(value: unknown): boolean {
  const { lead, pageCount } = (value as Unchecked<LibraryEntry>) ?? {};
  return (
    (lead === null || typeof lead === 'string') &&
    (pageCount === null || typeof pageCount === 'number') &&
    isDocumentInfo(value)
  );
}

function isPrintMark(value: unknown): boolean {
  const mark = value as Unchecked<PrintMark>;
  return (
    typeof mark?.role === 'string' &&
    Number.isInteger(mark.start) &&
    Number.isInteger(mark.end)
  );
}

/** Fails to compile when a type gains a value, which would otherwise read back as damage. */
const oneOf = <Value extends string>(values: { [V in Value]: V }) =>
  z.enum(values);

const offset = z.int().nonnegative();
const time = z.iso.datetime();
const pagedRange = z.object({
  start: offset,
  end: offset,
  page: z.int().positive().nullable(),
});

const claim = z.object({
  text: z.string(),
  citations: z.array(
    pagedRange.extend({
      before: z.string(),
      words: z.string(),
      after: z.string(),
      excerpt: z.string(),
    }),
  ),
  supported: z.boolean(),
  wording: oneOf<Wording>({
    model: 'model',
    document: 'document',
    unchecked: 'unchecked',
  }),
  term: z.string().nullable(),
  leftOut: z.boolean(),
});

const run: z.ZodType<AiRun> = z.object({
  id: z.string(),
  documentId: z.string(),
  kind: oneOf<RunKind>({
    summary: 'summary',
    answer: 'answer',
    keyPoints: 'keyPoints',
    actionItems: 'actionItems',
    outline: 'outline',
    glossary: 'glossary',
  }),
  question: z.string().nullable(),
  continuesRunId: z.string().nullable(),
  createdAt: time,
  sourceHash: z.string(),
  status: z.enum(['pending', 'done', 'failed']),
  error: z.string().nullable(),
  items: z.array(claim),
  contextChunkIndexes: z.array(offset),
  contextRanges: z.array(pagedRange),
  chunkCount: offset,
  ending: oneOf<Ending>({
    complete: 'complete',
    stopped: 'stopped',
    capped: 'capped',
    cutOff: 'cutOff',
  }),
});

export const clipFields: z.ZodType<Clip> = pagedRange.extend({
  id: z.string(),
  documentId: z.string(),
  documentTitle: z.string(),
  quote: z.string(),
  words: z.string().optional(),
  occurrenceIndex: z.int().positive(),
  sourceHash: z.string(),
  topic: z.string(),
  note: z.string(),
  createdAt: time,
  updatedAt: time,
  status: z.enum(['unchecked', 'verified', 'changed', 'unavailable']),
  lastVerifiedAt: time.nullable(),
});

/** An older file that the migrations could not read counts as damaged. */
const current = z.object({ version: z.literal(FORMAT_VERSION) });

export const documentInfo = z.custom<DocumentInfo>(isDocumentInfo);

export const indexRecord = current.extend({
  documents: longList<LibraryEntry>(isLibraryEntry),
});

export const documentRecord = current.extend({
  info: documentInfo,
  pageStarts: longList<number>(Number.isInteger),
  printMarks: longList<PrintMark>(isPrintMark).nullable(),
});

export const runRecord = current.extend({ run });

export const clipsRecord = current.extend({ clips: z.array(clipFields) });

export const settingsRecord: z.ZodType<Settings> = z.object({
  appearance: z.enum(['light', 'dark', 'system']),
  sampleHidden: z.boolean(),
  showAllEvidence: z.boolean(),
});
