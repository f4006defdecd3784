import { locateQuotes } from '../../src/evidence/locating/locateQuotes';
import { performRun } from '../../src/evidence/runs/performRun';
import { readReply } from '../../src/evidence/runs/readReply';
import { ModelError } from '../../src/types/errors';
import type { LocalModel } from '../../src/types/model';
import type { Summarizer } from './summarizer';

/** A processor without a phone's accelerator needs far more than the app's limit. */
const TIME_LIMIT_MS = 20 * 60_000;

/** The app's own summary, with a look at the first reply before anything is repaired or dropped. */
export const pipeline: Summarizer = async (source, model, limits) => {
  const replies: string[] = [];
  const recording: LocalModel = {
    ...model,
    async generate(prompt, options) {
      const reply = await model.generate(prompt, options);
      replies.push(reply);
      return reply;
    },
  };
  const { items, contextRanges } = await performRun(
    { kind: 'summary', question: null, source, earlier: [] },
    {
      model: recording,
      limits,
      signal: new AbortController().signal,
      onProgress: () => {},
      now: () => new Date(),
      timeLimitMs: TIME_LIMIT_MS,
    },
  );
  const quotes = readReply(replies[0]).map(draft => draft.quote);
  const ranges = locateQuotes(source.text, contextRanges, quotes);
  return {
    items,
    firstQuotes: new Map(
      quotes.map((quote, index) => [quote, ranges[index] !== null]),
    ),
    chunksRead: contextRanges.length,
  };
};

/** The same on a phone too slow for a second request. */
export const withoutRepair: Summarizer = (source, model, limits) => {
  let requests = 0;
  const generate: LocalModel['generate'] = (prompt, options) =>
    ++requests === 1
      ? model.generate(prompt, options)
      : Promise.reject(new ModelError('timeout'));
  return pipeline(source, { ...model, generate }, limits);
};
