import { z } from 'zod';

// These name only the fields that the migration looks at, and carry the rest along.

const record = z.looseObject({ version: z.int() });

const info = z.looseObject({
  id: z.string(),
  title: z.string(),
  unnumberedTitle: z.string().optional(),
  kind: z.enum(['pdf', 'text', 'markdown']),
  importedAt: z.string(),
  textHash: z.string(),
});

const pagedRange = z.looseObject({
  start: z.int(),
  end: z.int(),
  page: z.int().nullable(),
});

const claim = z.looseObject({
  text: z.string(),
  supported: z.boolean(),
  citations: z.array(
    pagedRange.extend({
      before: z.string(),
      excerpt: z.string(),
      after: z.string(),
    }),
  ),
});

export const indexRecord = record.extend({ documents: z.array(info) });

export const documentRecord = record.extend({
  info,
  pageStarts: z.array(z.int()),
});

export const runRecord = record.extend({
  run: z.looseObject({
    id: z.string(),
    continuesRunId: z.string().nullable(),
    createdAt: z.string(),
    status: z.string(),
    items: z.array(claim),
    contextChunkIndexes: z.array(z.int()),
    contextRanges: z.array(pagedRange),
  }),
});

export const clipsRecord = record.extend({
  clips: z.array(
    pagedRange.extend({
      documentId: z.string(),
      quote: z.string(),
      sourceHash: z.string(),
    }),
  ),
});

export type Info = z.infer<typeof info>;
export type RunRecord = z.infer<typeof runRecord>;
export type StoredClip = z.infer<typeof clipsRecord>['clips'][number];

export interface Details {
  info: Info;
  pageStarts: number[];
}

/** The kind of text that a slice came from, which a file of another kind may since have replaced. */
export function kindOfSlice({ page }: { page: number | null }, now?: Info) {
  if (page !== null) {
    return 'pdf';
  }
  return now?.kind === 'markdown' ? 'markdown' : 'text';
}
