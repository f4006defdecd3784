import type { Result } from '../../hooks/useResult';
import type { AiRun } from '../../types/run';
import { Button } from '../common/Button';

export function RetryButton({ run, result }: { run: AiRun; result: Result }) {
  return (
    <Button
      label="Retry"
      icon="refresh"
      disabled={!result.canStart}
      onPress={() => result.retry(run)}
    />
  );
}
