import type { StackScreenProps } from '@react-navigation/stack';
import type { TextRange } from './document';
import type { ExtractKind } from './run';

/** A trip into the Reader to look at some ranges, and the way back. */
export interface Visit {
  /** A range is not highlighted once it no longer holds its `excerpt`. */
  ranges: (TextRange & { excerpt?: string })[];
  index: number;
  /** What a range is called where there are several: "Citation 2 of 3". */
  noun?: 'Citation' | 'Passage';
  from: 'summary' | 'answer' | 'list' | 'clip' | 'search';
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
