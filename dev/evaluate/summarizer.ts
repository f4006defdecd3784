import type { SourceText } from '../../src/types/document';
import type { LocalModel, ModelLimits } from '../../src/types/model';
import type { Claim } from '../../src/types/run';

export interface Summary {
  /** What the reader is shown. */
  items: Claim[];
  /** Each distinct quote of the model's first reply, and whether it was located. */
  firstQuotes: Map<string, boolean>;
  chunksRead: number;
}

export type Summarizer = (
  source: SourceText,
  model: LocalModel,
  limits: ModelLimits,
) => Promise<Summary>;
