import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentProps,
} from 'react';
import { resultNoun, RUN_KIND_LABELS } from '../../constants/messages/results';
import { identityOf, isList } from '../../evidence/results/selectResult';
import { kindShownBy } from '../../hooks/resultRoutes';
import { useModelState } from '../../hooks/useModel';
import { useQuestionForm } from '../../hooks/useQuestionForm';
import { useResult } from '../../hooks/useResult';
import type { SourceDocument, TextRange } from '../../types/document';
import type { PanelTab, Routes } from '../../types/navigation';
import type { AiRun, ExtractKind } from '../../types/run';
import { ClipSheet } from '../board/ClipSheet';
import { Chips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Label } from '../common/Label';
import { ScrollColumn } from '../common/Screen';
import { SectionTitle } from '../common/SectionTitle';
import { ModelExplainer } from './ModelExplainer';
import { PanelBar } from './PanelBar';
import { QuestionField } from './QuestionField';
import { ResultView } from './ResultView';
import { RunNotices } from './RunNotices';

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
  const { tab, runId, summarizeIfNone } = params;
  const kind = kindShownBy(params);
  const result = useResult({
    source,
    runs,
    kind,
    chosenRunId: runId,
    onAsk: () => setParams({ runId: undefined }),
  });
  const { shown, successor, failed } = result;
  const identity = shown && identityOf(shown, runs);
  const question = (shown ?? failed)?.question;
  const blank = !shown && !failed;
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

  const shared = { source, result, onClip: setToClip };
  return (
    <>
      <ScrollColumn topWhenChanged={`${kind} ${identity} ${failed?.id}`}>
        {isList(kind) && (
          <Chips
            label="What to extract"
            options={EXTRACT_KINDS.map(value => ({
              value,
              label: RUN_KIND_LABELS[value],
            }))}
            chosen={kind}
            onChoose={extractKind => setParams({ extractKind })}
          />
        )}
        <ModelExplainer />
        {question ? (
          <Label role="heading" variant="lead">
            {question}
          </Label>
        ) : null}
        <RunNotices result={result} textHash={source.textHash} />
        {shown && <ResultView key={identity} run={shown} {...shared} />}
        {successor && <SectionTitle>{`New ${resultNoun(kind)}`}</SectionTitle>}
        {/* With this key it moves up as it is, once it replaces the one above. */}
        {successor && (
          <ResultView key={successor.id} run={successor} {...shared} />
        )}
        {blank && <EmptyState {...BEFORE_FIRST_RUN[tab]} />}
      </ScrollColumn>
      <PanelBar source={source} result={result}>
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
