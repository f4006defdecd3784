import type { SourceText } from '../../src/types/document';
import type { LocalModel, ModelLimits } from '../../src/types/model';
import type { Claim } from '../../src/types/run';

export interface Summary {
  /** What the reader is shown. */
  items: Claim[];
  /** For each claim of the model's first reply, whether its quote was located. */
  locatedAtFirst: boolean[];
  chunksRead: number;
}

export type Summarizer = (
  source: SourceText,
  model: LocalModel,
  limits: ModelLimits,
) => Promise<Summary>;
