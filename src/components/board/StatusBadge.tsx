import { CLIP_STATUS_LABELS } from '../../constants/messages/clips';
import type { ClipStatus } from '../../types/clip';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

export const STATUS_ICONS: Record<ClipStatus, IconName> = {
  verified: 'checkmark-circle',
  changed: 'warning',
  unavailable: 'unlink',
  unchecked: 'ellipse-outline',
};

export function StatusBadge({ status }: { status: ClipStatus }) {
  return (
    <Badge
      label={CLIP_STATUS_LABELS[status]}
      icon={STATUS_ICONS[status]}
      tint={status}
    />
  );
}
