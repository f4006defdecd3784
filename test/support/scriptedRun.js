import { SAMPLE_TEXT } from '../../assets/sample/sample';
import { performRun } from '../../src/evidence/runs/performRun';
import { textFile } from './sourceTexts';
import { standInReply } from './standInReply';

export const PHONE_LIMITS = { contextTokens: 4096, replyTokens: 450 };

export const replyOf = (...entries) =>
  JSON.stringify(entries.map(([quote, claim]) => ({ quote, claim })));

export const textsOf = ({ items }) => items.map(item => item.text);

/** Sentences that all differ, to the given length or a little over. */
export function numberedProse(
  length,
  sentence = n => `Lamp ${n} on the quay burned all night. `,
) {
  let text = '';
  for (let n = 1; text.length < length; n++) {
    text += sentence(n);
  }
  return text;
}

/**
 * Starts a run whose model follows a script of replies, errors to reject with
 * and functions of the prompt. Past the script's end the stand-in answers.
 */
export function startRun({
  script = [],
  source = textFile(SAMPLE_TEXT),
  question = null,
  kind = question === null ? 'summary' : 'answer',
  earlier = [],
  ...options
} = {}) {
  const controller = new AbortController();
  const requests = [];
  const progress = [];
  async function generate(prompt, generateOptions) {
    const step = script[requests.length] ?? standInReply;
    requests.push({ prompt, ...generateOptions });
    if (step instanceof Error) {
      throw step;
    }
    return typeof step === 'function' ? step(prompt) : step;
  }
  const outcome = performRun(
    { kind, question, source, earlier },
    {
      model: { generate },
      limits: PHONE_LIMITS,
      signal: controller.signal,
      onProgress: step => progress.push(step),
      now: () => new Date(),
      ...options,
    },
  );
  return { outcome, requests, progress, cancel: () => controller.abort() };
}

export async function finishRun(options) {
  const { outcome, requests, progress } = startRun(options);
  return { ...(await outcome), requests, progress };
}
