import { shortfallLabel } from '../../evidence/display/labels';
import type { Result } from '../../hooks/useResult';
import type { AiRun } from '../../types/run';
import { Notice } from '../common/Notice';
import { RetryButton } from './RetryButton';

/** Says plainly when a finished run has no evidence to show. */
export function RunShortfall({ run, result }: { run: AiRun; result: Result }) {
  const shortfall = shortfallLabel(run);
  const unsupported = run.items.length > 0;
  return (
    shortfall !== '' && (
      <Notice
        tint={unsupported ? 'changed' : 'unchecked'}
        icon={unsupported ? 'warning' : 'information-circle'}
        title={shortfall}
      >
        {(unsupported || run.kind === 'summary') && !run.continuesRunId && (
          <RetryButton run={run} result={result} />
        )}
      </Notice>
    )
  );
}
