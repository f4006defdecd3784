import { createLocalModel } from '../../src/services/model/createLocalModel';
import type { Device } from '../../src/types/device';
import { ModelError } from '../../src/types/errors';
import type {
  Availability as AppAvailability,
  ModelErrorCode,
  OffReason,
} from '../../src/types/model';

/** The Prompt API cannot cap a reply, so this is only the room kept for one. */
const REPLY_TOKENS = 1024;

/** Chrome wants the same languages named when asked about a session and for one. */
const LANGUAGES: LanguageModelCreateCoreOptions = {
  expectedInputs: [{ type: 'text', languages: ['en'] }],
  expectedOutputs: [{ type: 'text', languages: ['en'] }],
};

const STATES: Record<
  Availability,
  { availability: AppAvailability; offReason: OffReason | null }
> = {
  available: { availability: 'available', offReason: null },
  downloadable: { availability: 'off', offReason: 'downloadable' },
  downloading: { availability: 'off', offReason: 'preparing' },
  unavailable: { availability: 'unsupported', offReason: null },
};

const CODES_BY_ERROR_NAME: Record<string, ModelErrorCode | undefined> = {
  AbortError: 'cancelled',
  NotAllowedError: 'unavailable',
  NotReadableError: 'declined',
  NotSupportedError: 'language',
  QuotaExceededError: 'overflow',
};

async function currentState() {
  return typeof LanguageModel === 'undefined'
    ? STATES.unavailable
    : STATES[await LanguageModel.availability(LANGUAGES)];
}

/** A session remembers its prompts, so each piece of work gets a new one. */
async function inSession<Result>(
  options: Pick<LanguageModelCreateOptions, 'signal' | 'monitor'>,
  work: (session: LanguageModel) => Result | Promise<Result>,
): Promise<Result> {
  let session: LanguageModel | undefined;
  try {
    session = await LanguageModel.create({ ...LANGUAGES, ...options });
    return await work(session);
  } catch (cause) {
    const code = CODES_BY_ERROR_NAME[(cause as Error).name];
    throw new ModelError(code ?? 'failed', { cause });
  } finally {
    session?.destroy();
  }
}

/** Making a session would otherwise start a download of gigabytes unasked. */
async function requireAvailable() {
  if ((await currentState()).availability !== 'available') {
    throw new ModelError('unavailable');
  }
}

/** Chrome's built-in on-device model. */
export function createBrowserModel(): Pick<Device, 'model' | 'modelSupport'> {
  return {
    model: createLocalModel({
      isAvailable: async () => (await currentState()).availability,
      async request(prompt, { signal, onText }) {
        await requireAvailable();
        return inSession({ signal }, async session => {
          let reply = '';
          for await (const part of session.promptStreaming(prompt, {
            signal,
          })) {
            reply += part;
            onText(reply);
          }
          return reply;
        });
      },
    }),
    modelSupport: {
      async limits() {
        await requireAvailable();
        return inSession({}, session => ({
          contextTokens: session.contextWindow,
          replyTokens: REPLY_TOKENS,
        }));
      },
      warmUp() {
        requireAvailable()
          .then(() => inSession({}, () => {}))
          .catch(() => {});
      },
      countTokens: prompt =>
        requireAvailable()
          .then(() =>
            inSession({}, session => session.measureContextUsage(prompt)),
          )
          .catch(() => null),
      offReason: () =>
        currentState().then(
          state => state.offReason,
          () => 'unanswered',
        ),
      requestDownload(onProgress) {
        const monitor = (download: CreateMonitor) =>
          download.addEventListener('downloadprogress', ({ loaded }) =>
            onProgress(loaded),
          );
        return inSession({ monitor }, () => {});
      },
    },
  };
}
