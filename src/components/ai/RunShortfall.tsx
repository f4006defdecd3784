import { NOTHING_VERIFIED } from '../../constants/messages/results';
import { emptyResultLabel } from '../../evidence/display/labels';
import type { Result } from '../../hooks/useResult';
import type { AiRun } from '../../types/run';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Says plainly when a finished run has no evidence to show. */
export function RunShortfall({ run, result }: { run: AiRun; result: Result }) {
  const unsupported = run.items.length > 0;
  return (
    !run.items.some(claim => claim.supported) && (
      <Notice
        tint={unsupported ? 'changed' : 'unchecked'}
        icon={unsupported ? 'warning' : 'information-circle'}
        title={unsupported ? NOTHING_VERIFIED : emptyResultLabel(run)}
      >
        {(unsupported || run.kind === 'summary') && !run.continuesRunId && (
          <Button
            label="Retry"
            icon="refresh"
            disabled={!result.canStart}
            onPress={() => result.retry(run)}
          />
        )}
      </Notice>
    )
  );
}
