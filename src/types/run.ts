import type { PagedRange, Snippet } from './document';

export type ExtractKind = 'keyPoints' | 'actionItems' | 'outline' | 'glossary';
export type RunKind = 'summary' | 'answer' | ExtractKind;

/** `before` and `after` complete the sentence, so it still shows once the text is replaced. */
export type Citation = Snippet;

/** Whose words a claim's text is. `unchecked`: the model's, never compared with the cited sentences. */
export type Wording = 'model' | 'document' | 'unchecked';

export interface Claim {
  text: string;
  /** Empty unless the claim is supported. */
  citations: Citation[];
  supported: boolean;
  wording: Wording;
  /** Shown above it: a glossary's term, an outline's heading, or a transcript's speaker. */
  term: string | null;
  /** The user has taken it out of the result, and can put it back. */
  leftOut: boolean;
}

/** Which parts of a document the model read. */
export interface Coverage {
  contextChunkIndexes: number[];
  /** The ranges of those chunks, so that a run outlives a change of chunking. */
  contextRanges: PagedRange[];
  chunkCount: number;
}

/** `capped`: the list is full and there may be more. `cutOff`: the model's reply broke off. */
export type Ending = 'complete' | 'stopped' | 'capped' | 'cutOff';

export interface RunOutcome extends Coverage {
  ending: Ending;
  /** In the order shown: a summary's lead or the most direct answer first, unverified claims last. */
  items: Claim[];
}

export interface RunRequest {
  documentId: string;
  kind: RunKind;
  question: string | null;
  /** For "Read more": the run to go on from. The new run is whole without it. */
  continuesRunId: string | null;
}

export interface AiRun extends RunRequest, RunOutcome {
  id: string;
  createdAt: string;
  sourceHash: string;
  status: 'pending' | 'done' | 'failed';
  error: string | null;
}

export interface RunProgress {
  stage: 'waiting' | 'reading' | 'writing';
  /** From 0 to 1. */
  fraction: number;
  /** What has been read and checked so far. Claims are only ever added at the end. */
  outcome: RunOutcome;
}
