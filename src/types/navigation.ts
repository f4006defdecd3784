import type { StackScreenProps } from '@react-navigation/stack';
import type { TextRange } from './document';
import type { ExtractKind } from './run';

export interface VisitedRange extends TextRange {
  /** A range is not highlighted once it no longer holds these words. */
  excerpt?: string;
  /** The claim that cites it, which the Reader shows beside it. */
  claim?: string;
}

/** A trip into the Reader to look at some ranges, and the way back. */
export interface Visit {
  ranges: VisitedRange[];
  index: number;
  /** What a range is called where there are several: "Citation 2 of 3". */
  noun?: 'Citation' | 'Passage' | 'Place';
  from: 'summary' | 'answer' | 'list' | 'clip' | 'search';
  /** For a Library hit: what was typed, which Find opens with. */
  query?: string;
}

export type PanelTab = 'summary' | 'ask' | 'extract';

export type Routes = {
  Library: undefined;
  Reader: { documentId: string; visit?: Visit };
  AiPanel: {
    documentId: string;
    tab: PanelTab;
    extractKind?: ExtractKind;
    /** A saved run to show in place of the newest. */
    runId?: string;
    /** Set by Summarize, until the panel has seen whether a summary exists. */
    summarizeIfNone?: boolean;
  };
  History: { documentId: string };
  Board: undefined;
  ClipDetail: { clipId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;
