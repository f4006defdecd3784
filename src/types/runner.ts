import type { AiRun, RunProgress, RunRequest } from './run';

/** A document has at most one run of each kind under way. */
export type RunSlot = Pick<RunRequest, 'documentId' | 'kind'>;

export interface ActiveRun extends RunProgress {
  /** The id that it is saved under. */
  id: string;
  request: RunRequest;
  /** Ends the run and keeps the claims checked so far. */
  stop(): void;
}

export interface RunEnd {
  /** As saved. Null when it was discarded or could not be saved. */
  run: AiRun | null;
  /** What made it fail, with its cause. */
  error?: Error;
}

/** Runs live here, so they go on when the screen that started them closes. */
export interface Runner {
  /**
   * Does nothing while the slot is taken. The run stays active until `onEnd`
   * settles, so that a screen can load the saved run before this one goes.
   */
  start(request: RunRequest, onEnd?: (end: RunEnd) => unknown): Promise<void>;
  /** The same object until the run changes. */
  activeIn(slot: RunSlot): ActiveRun | null;
  subscribe(onChange: () => void): () => void;
  /** Ends the matching runs and keeps nothing of them. */
  discard(matches: (request: RunRequest) => boolean): void;
}
