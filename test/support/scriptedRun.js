import { SAMPLE_TEXT } from '../../assets/sample/sample';
import { createPhoneModel } from '../../dev/evaluate/phoneModel';
import { SLOW_PHONE } from '../../src/evidence/runs/model/pace';
import { performRun } from '../../src/evidence/runs/performRun';
import { markdownFile } from './sourceTexts';
import { asksForNote, standInReply } from './standInReply';

const PHONE_LIMITS = { contextTokens: 4096, replyTokens: 450 };

/** As a real model counts English. */
export const tokensIn = async text => Math.ceil(text.length / 4.5);

export const replyOf = (...entries) =>
  entries.map(([quote, claim]) => JSON.stringify({ quote, claim })).join('\n');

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
 * Makes a run on a phone's clock. `notes` scripts the reading passes and `script` the
 * requests for claims, with replies and errors. Past their ends the stand-in answers.
 */
export async function finishRun({
  script = [],
  notes = [],
  source = markdownFile(SAMPLE_TEXT),
  question = null,
  kind = question === null ? 'summary' : 'answer',
  earlier = null,
  speed = SLOW_PHONE,
  limits = PHONE_LIMITS,
  countTokens = tokensIn,
  stopWhen = () => false,
} = {}) {
  const controller = new AbortController();
  const left = { script: [...script], notes: [...notes] };
  const prompts = [];
  const progress = [];
  async function replyTo(prompt) {
    prompts.push(prompt);
    const step = left[asksForNote(prompt) ? 'notes' : 'script'].shift();
    if (step instanceof Error) {
      throw step;
    }
    return step ?? standInReply(prompt);
  }
  const phone = createPhoneModel({ replyTo, tokensIn }, speed);
  const idling = setInterval(() => phone.idle(), 1);
  const { outcome, error } = await performRun(
    { kind, question, source, earlier },
    {
      ...phone,
      support: { limits: async () => limits, countTokens },
      signal: controller.signal,
      onProgress(step) {
        progress.push({ ...step, atMs: phone.clock.nowMs() });
        if (stopWhen(step)) {
          controller.abort();
        }
      },
    },
  );
  clearInterval(idling);
  return { ...outcome, error, prompts, progress, ms: phone.clock.nowMs() };
}
