import {
  AI_EXPLAINER,
  AI_STILL_WORKS,
  MODEL_ADVICE,
} from '../../constants/messages/availability';
import { useModelDownload, useModelState } from '../../hooks/useModel';
import { Button } from '../common/Button';
import { Label } from '../common/Label';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';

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
      title={AI_EXPLAINER}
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
    </Notice>
  );
}
