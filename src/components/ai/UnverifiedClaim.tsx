import { View } from 'react-native';
import { UNVERIFIED_CLAIM } from '../../constants/messages/results';
import type { Claim } from '../../types/run';
import { Badge } from '../common/Badge';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';

export function UnverifiedClaim({ claim }: { claim: Claim }) {
  return (
    <View
      testID="claim"
      className="gap-1.5 rounded-card border border-dashed border-changed px-4 py-3"
    >
      <WrapRow className="justify-between">
        <Badge
          bare
          tint="changed"
          icon="alert-circle"
          label={UNVERIFIED_CLAIM}
        />
      </WrapRow>
      <Label>{claim.text}</Label>
    </View>
  );
}
