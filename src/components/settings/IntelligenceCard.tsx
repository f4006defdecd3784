import { MODEL_STATE_LABELS } from '../../constants/messages/availability';
import { useModelState } from '../../hooks/useModel';
import { Badge } from '../common/Badge';
import { Card, Divider } from '../common/Card';
import { SettingRow } from './SettingRow';

export function IntelligenceCard() {
  const state = useModelState();
  const available = state === 'available';
  return (
    <Card>
      <SettingRow
        icon="sparkles"
        title="On-device AI"
        detail="Works offline"
        badge={
          state && (
            <Badge
              label={MODEL_STATE_LABELS[state]}
              icon={available ? 'checkmark-circle' : 'remove-circle'}
              tint={available ? 'verified' : 'unchecked'}
            />
          )
        }
      />
      <Divider />
      <SettingRow
        icon="lock-closed"
        title="Stays on this device"
        detail="No account, analytics or ads"
      />
    </Card>
  );
}
