import { View } from 'react-native';
import { Label, type LabelProps } from '../common/Label';

export function Quote(props: LabelProps) {
  return (
    <View className="max-w-full border-l-2 border-highlight-line pl-3">
      <Label variant="quote" {...props} />
    </View>
  );
}
