import { View } from 'react-native';
import { counted } from '../../constants/messages/numbers';
import { claimLabel } from '../../evidence/display/labels';
import type { PlacedClaim } from '../../evidence/results/claimsInView';
import { Button } from '../common/Button';
import { Label } from '../common/Label';
import { FoldingList } from './FoldingList';

/** Disabled without `onPress`, while the claim's run is yet to be saved. */
export function LeaveOutButton({ onPress }: { onPress?(): void }) {
  return (
    <Button
      label="Leave out"
      icon="eye-off-outline"
      variant="link"
      disabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
}

interface Props {
  claims: PlacedClaim[];
  onPutBack(index: number): void;
}

export function LeftOutClaims({ claims, onPutBack }: Props) {
  return (
    claims.length > 0 && (
      <FoldingList
        title={`${counted(claims.length, 'claim')} left out`}
        items={claims}
      >
        {({ claim, index }) => (
          <View className="items-start pt-3">
            {claimLabel(claim) !== '' && (
              <Label variant="caption" tone="inkSecondary">
                {claimLabel(claim)}
              </Label>
            )}
            <Label
              variant={claim.wording === 'document' ? 'quote' : 'secondary'}
            >
              {claim.text}
            </Label>
            <Button
              label="Put back"
              icon="arrow-undo-outline"
              variant="link"
              onPress={() => onPutBack(index)}
            />
          </View>
        )}
      </FoldingList>
    )
  );
}
