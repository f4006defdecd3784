import { AI_STILL_WORKS } from '../../constants/messages/availability';
import { useModelState } from '../../hooks/useModel';
import { Notice } from '../common/Notice';

export function ModelNotice() {
  const state = useModelState();
  return (
    state &&
    state !== 'available' && (
      <Notice
        tint="unchecked"
        icon="information-circle"
        title="On-device AI is not available"
        details={[`${AI_STILL_WORKS} Settings says what it needs.`]}
      />
    )
  );
}
