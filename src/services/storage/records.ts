import { z } from 'zod';
import type { Clip } from '../../types/clip';
import type { DocumentInfo, LibraryEntry } from '../../types/document';
import type { PrintMark } from '../../types/printMarks';
import type { AiRun, RunKind } from '../../types/run';
import type { Settings } from '../../types/settings';

type Unchecked = Partial<Record<keyof LibraryEntry, unknown>> | null;

/** Launch checks every entry of the index, where a schema would cost more than reading it. */
function isDocumentInfo(value: unknown): boolean {
  const info = value as Unchecked;
  return (
    typeof info?.id === 'string' &&
    typeof info.title === 'string' &&
    (info.kind === 'pdf' || info.kind === 'text' || info.kind === 'markdown') &&
    typeof info.isSample === 'boolean' &&
    typeof info.importedAt === 'string' &&
    !Number.isNaN(Date.parse(info.importedAt)) &&
    typeof info.textHash === 'string' &&
    typeof info.byteSize === 'number'
  );
}

function isLibraryEntry(value: unknown): boolean {
  const lead = (value as Unchecked)?.lead;
  return (lead === null || typeof lead === 'string') && isDocumentInfo(value);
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
    pagedRange
      .extend({
        before: z.string(),
        excerpt: z.string(),
        after: z.string(),
        words: z.string().optional(),
      })
      .transform(cited => ({ ...cited, words: cited.words ?? cited.excerpt })),
  ),
  supported: z.boolean(),
  wording: z.enum(['model', 'document', 'unchecked']).default('unchecked'),
  term: z.string().nullable().default(null),
  leftOut: z.boolean().default(false),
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
  ending: z
    .enum(['complete', 'stopped', 'capped', 'cutOff'])
    .default('complete'),
});

const clip: z.ZodType<Clip> = pagedRange.extend({
  id: z.string(),
  documentId: z.string(),
  documentTitle: z.string(),
  quote: z.string(),
  occurrenceIndex: z.int().positive(),
  sourceHash: z.string(),
  topic: z.string(),
  note: z.string(),
  createdAt: time,
  updatedAt: time,
  status: z.enum(['unchecked', 'verified', 'changed', 'unavailable']),
  lastVerifiedAt: time.nullable(),
});

export const indexRecord = z.object({
  documents: z.custom<LibraryEntry[]>(
    value => Array.isArray(value) && value.every(isLibraryEntry),
  ),
});

export const documentRecord = z.object({
  info: z.custom<DocumentInfo>(isDocumentInfo),
  pageStarts: z.array(offset),
  printMarks: z.custom<PrintMark[]>(Array.isArray).nullable().default(null),
});

export const runRecord = z.object({ run });

export const clipsRecord = z.object({ clips: z.array(clip) });

export const settingsRecord: z.ZodType<Settings> = z.object({
  appearance: z.enum(['light', 'dark', 'system']),
  sampleHidden: z.boolean(),
  showAllEvidence: z.boolean().default(false),
});
