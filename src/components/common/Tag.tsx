import { View } from 'react-native';
import { Label } from './Label';

export function Tag({ children }: { children: string }) {
  return (
    <View className="max-w-full rounded-badge bg-well px-1.5 py-0.5">
      <Label variant="badge" tone="inkSecondary">
        {children}
      </Label>
    </View>
  );
}
