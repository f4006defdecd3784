export const HASH = '0123456789abcdef'.repeat(4);

export function aClip(fields = {}) {
  return {
    id: 'clip',
    documentId: 'document',
    documentTitle: 'Harbor report',
    quote: 'lamp',
    occurrenceIndex: 1,
    start: 4,
    end: 8,
    page: null,
    sourceHash: HASH,
    topic: '',
    note: '',
    createdAt: '2027-01-05T10:00:00.000Z',
    updatedAt: '2027-01-05T10:00:00.000Z',
    status: 'unchecked',
    lastVerifiedAt: null,
    ...fields,
  };
}
