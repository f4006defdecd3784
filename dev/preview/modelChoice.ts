import type { Device } from '../../src/types/device';
import { createStandInModel } from '../../test/support/standInModel';
import { createBrowserModel } from '../models/browserModel';
import { createLocalServerModel } from '../models/localServer';
import { staging } from './staging';

interface ModelChoice {
  label: string;
  /** What the banner says while this model is in use. */
  notice: string;
  create(): Pick<Device, 'model' | 'modelSupport'>;
}

function standIn(
  label: string,
  options: Parameters<typeof createStandInModel>[0],
): ModelChoice {
  return {
    label,
    notice: 'Stand-in model, not real AI',
    create: () => createStandInModel({ ...staging.standIn, ...options }),
  };
}

export const MODEL_CHOICES = {
  browser: {
    label: 'Browser',
    notice: 'This browser’s built-in model',
    create: createBrowserModel,
  },
  local: {
    label: 'Local server',
    notice: 'Model server on 127.0.0.1',
    create: createLocalServerModel,
  },
  'stand-in': standIn('Stand-in', { mode: 'stand-in' }),
  slow: standIn('Slow', { mode: 'slow' }),
  declined: standIn('Declined', { mode: 'declined' }),
  off: standIn('Off', { mode: 'off' }),
  downloadable: standIn('Downloadable', {
    mode: 'off',
    offReason: 'downloadable',
  }),
  unanswered: standIn('No answer', { mode: 'off', offReason: 'unanswered' }),
  unsupported: standIn('Unsupported', { mode: 'unsupported' }),
} satisfies Record<string, ModelChoice>;

export type ModelName = keyof typeof MODEL_CHOICES;

const PARAMETER = 'model';
const STORAGE_KEY = 'citelamp.previewModel';

const isModelName = (name: string | null): name is ModelName =>
  name !== null && Object.hasOwn(MODEL_CHOICES, name);

/** The Prompt API allows a model in the cloud. Chrome's is known to be on the device. */
async function defaultModel(): Promise<ModelName> {
  const hasChromeModel =
    navigator.userAgentData?.brands.some(
      ({ brand }) => brand === 'Google Chrome',
    ) && (await createBrowserModel().model.isAvailable()) === 'available';
  return hasChromeModel ? 'browser' : 'stand-in';
}

/** The address outranks the last choice made in the banner. */
export async function chosenModel(): Promise<ModelName> {
  const wishes = [
    new URLSearchParams(location.search).get(PARAMETER),
    localStorage.getItem(STORAGE_KEY),
  ];
  return wishes.find(isModelName) ?? defaultModel();
}

export function restartWithModel(name: string) {
  localStorage.setItem(STORAGE_KEY, name);
  location.search = new URLSearchParams({ [PARAMETER]: name }).toString();
}
