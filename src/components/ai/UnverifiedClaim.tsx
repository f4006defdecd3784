import { View } from 'react-native';
import { UNVERIFIED_CLAIM } from '../../constants/messages/results';
import type { Claim } from '../../types/run';
import { Badge } from '../common/Badge';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';
import { LeaveOutButton } from './LeftOutClaims';

interface Props {
  claim: Claim;
  onLeaveOut?(): void;
}

export function UnverifiedClaim({ claim, onLeaveOut }: Props) {
  return (
    <View
      testID="claim"
      className="rounded-card border border-dashed border-changed px-4 pb-3"
    >
      <WrapRow className="justify-between">
        <Badge
          bare
          tint="changed"
          icon="alert-circle"
          label={UNVERIFIED_CLAIM}
        />
        <LeaveOutButton onPress={onLeaveOut} />
      </WrapRow>
      {claim.term !== null && <Label variant="strong">{claim.term}</Label>}
      <Label>{claim.text}</Label>
    </View>
  );
}
