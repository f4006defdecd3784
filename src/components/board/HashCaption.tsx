import { HASH_CAPTION } from '../../constants/messages/clips';
import { Label } from '../common/Label';

export function HashCaption() {
  return (
    <Label variant="caption" tone="inkSecondary" className="px-1">
      {HASH_CAPTION}
    </Label>
  );
}
