import { View } from 'react-native';
import { shadows } from '../../constants/shadows';
import type { Visit } from '../../types/navigation';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { CappedText, Label } from '../common/Label';
import { Column } from '../common/Screen';
import { WrapRow } from '../common/WrapRow';

interface Props {
  visit: Visit;
  onStep(index: number): void;
  onReturn(): void;
}

export function VisitBar({
  visit: { ranges, index, noun, from },
  onStep,
  onReturn,
}: Props) {
  return (
    <View className="rounded-t-card bg-raised" style={shadows.floating}>
      <CappedText>
        <Column>
          <WrapRow className="justify-between px-2 py-1">
            <Button
              label={`Back to ${from}`}
              icon="arrow-undo"
              variant="plain"
              onPress={onReturn}
            />
            {noun && (
              <View className="max-w-full flex-row items-center">
                <IconButton
                  label={`Previous ${noun.toLowerCase()}`}
                  icon="chevron-up"
                  tone="accent"
                  disabled={index === 0}
                  onPress={() => onStep(index - 1)}
                />
                <Label role="status" variant="control" className="shrink">
                  {noun} {index + 1} of {ranges.length}
                </Label>
                <IconButton
                  label={`Next ${noun.toLowerCase()}`}
                  icon="chevron-down"
                  tone="accent"
                  disabled={index === ranges.length - 1}
                  onPress={() => onStep(index + 1)}
                />
              </View>
            )}
          </WrapRow>
        </Column>
      </CappedText>
    </View>
  );
}
