import {
  AI_EXPLAINER,
  AI_STILL_WORKS,
  AI_UNANSWERED,
  MODEL_ADVICE,
} from '../../constants/messages/availability';
import {
  useModelDownload,
  useModelRecheck,
  useModelState,
} from '../../hooks/useModel';
import { Button } from '../common/Button';
import { Label } from '../common/Label';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';

function CheckAgain() {
  const recheck = useModelRecheck();
  return (
    <>
      {recheck.done && (
        <Label role="alert" variant="control">
          Still no answer. Wait a minute, or restart the device.
        </Label>
      )}
      <Button label="Check again" icon="refresh" onPress={recheck.start} />
    </>
  );
}

/** Says why the model cannot be used and what to do. Draws nothing while it can. */
export function ModelExplainer() {
  const state = useModelState();
  const download = useModelDownload();
  if (!state || state === 'available') {
    return null;
  }
  return (
    <Notice
      tint="unchecked"
      icon="information-circle"
      title={state === 'unanswered' ? AI_UNANSWERED : AI_EXPLAINER}
      details={[MODEL_ADVICE[state], AI_STILL_WORKS]}
    >
      {download.running && (
        <Meter label="Downloading the model" fraction={download.fraction} />
      )}
      {download.failed && (
        <Label role="alert" variant="control">
          The system could not download it. Check your connection and free
          space, then try again.
        </Label>
      )}
      {state === 'downloadable' && (
        <Button
          label="Download the model"
          icon="download-outline"
          disabled={download.running}
          onPress={download.start}
        />
      )}
      {state === 'unanswered' && <CheckAgain />}
    </Notice>
  );
}
