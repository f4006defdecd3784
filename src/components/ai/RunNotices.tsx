import { EARLIER_VERSION } from '../../constants/messages/results';
import { shortfallLabel } from '../../evidence/display/labels';
import type { Result } from '../../hooks/useResult';
import type { RunRequest } from '../../types/run';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface Props {
  result: Result;
  /** Of the document as it is now. */
  textHash: string;
}

/** What must be known before a result is read: a failure, a replaced text, or no evidence. */
export function RunNotices({ result, textHash }: Props) {
  const { shown, failed, active } = result;
  const shortfall = shown ? shortfallLabel(shown) : '';
  const unbacked = Boolean(shown?.items.length);
  const retryButton = (run: RunRequest) => (
    <Button
      label="Retry"
      icon="refresh"
      disabled={!result.canStart}
      onPress={() => result.retry(run)}
    />
  );
  return (
    <>
      {failed && (
        <Notice
          key={failed.id}
          tint="danger"
          icon="alert-circle"
          title={failed.error ?? 'Failed'}
        >
          {retryButton(failed)}
        </Notice>
      )}
      {shown && shown.sourceHash !== textHash && (
        <Notice
          tint="changed"
          icon="time"
          title={EARLIER_VERSION}
          details={[
            'The document was replaced after this was made, so its citations no longer open.',
          ]}
        />
      )}
      {shown && shortfall !== '' && (
        <Notice
          tint={unbacked ? 'changed' : 'unchecked'}
          icon={unbacked ? 'warning' : 'information-circle'}
          title={shortfall}
        >
          {(unbacked || shown.kind === 'summary') &&
            !failed &&
            !active &&
            retryButton(shown)}
        </Notice>
      )}
    </>
  );
}
