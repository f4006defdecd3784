import { View } from 'react-native';
import { IconButton } from '../common/IconButton';
import { Label } from '../common/Label';

interface Props {
  /** What is stepped through, which names the buttons. */
  noun: string;
  status: string;
  onPrevious?(): void;
  onNext?(): void;
}

export function Stepper({ noun, status, onPrevious, onNext }: Props) {
  return (
    <View className="max-w-full flex-row items-center">
      <IconButton
        label={`Previous ${noun}`}
        icon="chevron-up"
        tone="accent"
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Label role="status" variant="control" className="shrink">
        {status}
      </Label>
      <IconButton
        label={`Next ${noun}`}
        icon="chevron-down"
        tone="accent"
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
