import type { ModelLimits } from '../../types/model';

// The most that the app asks of each model. Time sets the replies: a run has 60 s.

export const APPLE_MODEL: ModelLimits = {
  contextTokens: 8192,
  replyTokens: 700,
};

/** Its prompt must stay below 4,000 tokens, even on a phone that reports a larger window. */
export const GEMINI_NANO: ModelLimits = {
  contextTokens: 4096,
  replyTokens: 450,
};
