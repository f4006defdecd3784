/** A citation from its sentence, with the quoted words between bars. */
export function quoteIn(sentence, page = null) {
  const [before, words, after] = sentence.split('|');
  const start = 5120;
  return { start, end: start + words.length, page, before, words, after };
}

export const citedClaim = (text, ...citations) => ({
  text,
  citations,
  supported: true,
  wording: 'model',
  term: null,
  leftOut: false,
});

export const unverifiedClaim = text => ({
  ...citedClaim(text),
  supported: false,
});

export const coverageOf = (indexes, chunkCount) => ({
  contextChunkIndexes: indexes,
  contextRanges: indexes.map(i => ({ start: i, end: i + 1, page: null })),
  chunkCount,
});

export const aResult = fields => ({
  id: 'run',
  kind: 'summary',
  question: null,
  continuesRunId: null,
  sourceHash: 'hash',
  status: 'done',
  ending: 'complete',
  items: [],
  ...coverageOf([0, 9], 41),
  ...fields,
});
