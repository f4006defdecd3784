import { ScrollView, useWindowDimensions, View } from 'react-native';
import { withCommas } from '../../constants/messages/numbers';
import type { Visit } from '../../types/navigation';
import { Button } from '../common/Button';
import { CappedText, Label } from '../common/Label';
import { Column } from '../common/Screen';
import { useScrollProps } from '../common/useScrollProps';
import { WrapRow } from '../common/WrapRow';
import { Stepper } from './Stepper';

/** A longer claim scrolls, so that it never crowds out the words that it cites. */
const CLAIM_SHARE_OF_SCREEN = 0.13;

function CheckedClaim({ children }: { children: string }) {
  const maxHeight = useWindowDimensions().height * CLAIM_SHARE_OF_SCREEN;
  return (
    <View className="pt-3">
      <ScrollView {...useScrollProps()} style={{ maxHeight }}>
        <Label testID="checked-claim" variant="secondary" className="px-4">
          {children}
        </Label>
      </ScrollView>
    </View>
  );
}

interface Props {
  visit: Visit;
  /** While Find has the highlight, only the way back shows. */
  isPaused: boolean;
  onStep(index: number): void;
  onReturn(): void;
}

export function VisitBar({
  visit: { ranges, index, noun, from },
  isPaused,
  onStep,
  onReturn,
}: Props) {
  const { claim } = ranges[index];
  const stepTo = (next: number) =>
    ranges[next] ? () => onStep(next) : undefined;
  return (
    <View className="border-t border-line bg-raised">
      <CappedText>
        <Column>
          {!isPaused && claim ? (
            <CheckedClaim key={claim}>{claim}</CheckedClaim>
          ) : null}
          <WrapRow className="justify-between py-0.5 pl-2">
            <Button
              label={`Back to ${from}`}
              icon="arrow-undo"
              variant="plain"
              onPress={onReturn}
            />
            {!isPaused && noun && (
              <Stepper
                noun={noun.toLowerCase()}
                status={`${noun} ${withCommas(index + 1)} of ${withCommas(ranges.length)}`}
                onPrevious={stepTo(index - 1)}
                onNext={stepTo(index + 1)}
              />
            )}
          </WrapRow>
        </Column>
      </CappedText>
    </View>
  );
}
