import { counted } from '../../constants/messages/numbers';
import type { Result } from '../../hooks/useResult';
import type { RunProgress } from '../../types/run';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ProgressCard } from '../common/ProgressCard';
import { CoverageCells } from './CoverageStrip';
import { RetryButton } from './RetryButton';

function stepOf(progress: RunProgress | null): string {
  switch (progress?.stage) {
    case undefined:
      return 'Choosing passages';
    case 'waiting':
      return 'Waiting for another result';
    case 'reading':
      return `Reading ${counted(progress.coverage.contextRanges.length, 'passage')}`;
    case 'checking':
      return 'Checking quotes';
    case 'repairing':
      return 'Looking again for missing quotes';
  }
}

/** The run under way, or else why the last one failed. */
export function RunStatus(result: Result) {
  const { active, failed } = result;
  if (active) {
    const { progress, request, cancel } = active;
    return (
      <ProgressCard
        step={stepOf(progress)}
        detail={request.question ?? 'You can go on reading meanwhile.'}
      >
        {progress && <CoverageCells coverage={progress.coverage} />}
        {/* A question is cancelled from its own field. */}
        {request.question === null && (
          <Button label="Cancel" variant="tinted" onPress={cancel} />
        )}
      </ProgressCard>
    );
  }
  return (
    failed && (
      <Notice
        key={failed.id}
        tint="danger"
        icon="alert-circle"
        title={failed.error ?? 'Failed'}
        details={
          failed.question === null ? [] : [`You asked: ${failed.question}`]
        }
      >
        <RetryButton run={failed} result={result} />
      </Notice>
    )
  );
}
