import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentProps,
} from 'react';
import { RUN_KIND_LABELS } from '../../constants/messages/results';
import { useModelState } from '../../hooks/useModel';
import { useQuestionForm } from '../../hooks/useQuestionForm';
import { useResult } from '../../hooks/useResult';
import type { SourceDocument, TextRange } from '../../types/document';
import type { PanelTab, Routes } from '../../types/navigation';
import type { AiRun, ExtractKind } from '../../types/run';
import { ClipSheet } from '../board/ClipSheet';
import { Chips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { ScrollColumn } from '../common/Screen';
import { ModelExplainer } from './ModelExplainer';
import { PanelBar } from './PanelBar';
import { QuestionField } from './QuestionField';
import { ResultView } from './ResultView';
import { RunStatus } from './RunStatus';

const EXTRACT_KINDS: ExtractKind[] = [
  'keyPoints',
  'actionItems',
  'outline',
  'glossary',
];

const BEFORE_FIRST_RUN: Record<PanelTab, ComponentProps<typeof EmptyState>> = {
  summary: {
    icon: 'sparkles',
    title: 'No summary yet',
    message:
      'A summary is a few short claims, each with the exact words that it rests on.',
  },
  ask: {
    icon: 'chatbubble-ellipses',
    title: 'No answer yet',
    message:
      'Type a question below. The answer comes from the passages that match it best.',
  },
  extract: {
    icon: 'list',
    title: 'Nothing extracted yet',
    message: 'Choose a kind of list above. Each item comes with its quote.',
  },
};

interface Props {
  source: SourceDocument;
  runs: AiRun[];
  params: Routes['AiPanel'];
  setParams(change: Partial<Routes['AiPanel']>): void;
}

export function AiPanel({ source, runs, params, setParams }: Props) {
  const { tab, extractKind = 'keyPoints', runId, summarizeIfNone } = params;
  const kind = (
    { summary: 'summary', ask: 'answer', extract: extractKind } as const
  )[tab];
  const result = useResult({
    documentId: source.id,
    runs,
    kind,
    chosenRunId: runId,
    onSuperseded: () => setParams({ runId: undefined }),
  });
  const { parts, active, failed, continuing } = result;
  const blank = parts.length === 0 && !active && !failed;
  // Both are held here, so that what is typed outlives a change of result or tab.
  const [toClip, setToClip] = useState<TextRange | null>(null);
  const questionForm = useQuestionForm(source.id);

  const modelKnown = useModelState() !== undefined;
  const startFirstSummary = useEffectEvent(() => {
    setParams({ summarizeIfNone: false });
    if (blank && result.canStart) {
      result.start();
    }
  });
  useEffect(() => {
    if (summarizeIfNone && modelKnown) {
      startFirstSummary();
    }
  }, [summarizeIfNone, modelKnown]);

  return (
    <>
      <ScrollColumn
        topWhenChanged={`${kind} ${parts[0]?.id} ${Boolean(active) && !continuing}`}
      >
        {tab === 'extract' && (
          <Chips
            label="What to extract"
            options={EXTRACT_KINDS.map(value => ({
              value,
              label: RUN_KIND_LABELS[value],
            }))}
            chosen={extractKind}
            onChoose={chosen => setParams({ extractKind: chosen })}
          />
        )}
        <ModelExplainer />
        {!continuing && <RunStatus {...result} />}
        {blank && <EmptyState {...BEFORE_FIRST_RUN[tab]} />}
        {parts.length > 0 && (
          <ResultView
            key={parts[0].id}
            source={source}
            result={result}
            onClip={setToClip}
          />
        )}
      </ScrollColumn>
      <PanelBar title={source.title} result={result}>
        {tab === 'ask' && <QuestionField form={questionForm} result={result} />}
      </PanelBar>
      {toClip && (
        <ClipSheet
          source={source}
          prefill={toClip}
          onClose={() => setToClip(null)}
        />
      )}
    </>
  );
}
