import type { ModelState } from '../../types/model';

export const AI_EXPLAINER =
  'On-device intelligence is off or not supported on this device.';

export const AI_UNANSWERED = 'On-device intelligence did not answer.';

export const AI_STILL_WORKS = 'Importing, reading and clipping still work.';

export const MODEL_STATE_LABELS: Record<ModelState, string> = {
  available: 'Available',
  disabled: 'Off',
  preparing: 'Off',
  downloadable: 'Off',
  unanswered: 'No answer',
  unsupported: 'Not supported',
};

const REQUIREMENT =
  'It needs an iPhone or iPad with Apple Intelligence on iOS 26 or later, or an Android phone with Gemini Nano.';

export const MODEL_ADVICE: Record<Exclude<ModelState, 'available'>, string> = {
  disabled:
    'Turn it on in your device’s settings (Apple Intelligence on an iPhone), then come back.',
  preparing:
    'The system is still downloading its built-in model. Keep the device on Wi-Fi and power, and check again later.',
  downloadable:
    'The system has yet to download its built-in model. It does this once, and none of your documents are sent.',
  unanswered: `This can happen just after a restart or an update. ${REQUIREMENT}`,
  unsupported: REQUIREMENT,
};
