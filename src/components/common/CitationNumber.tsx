import { View } from 'react-native';
import { Label } from './Label';

export function CitationNumber({ children }: { children: number }) {
  return (
    <View className="min-h-6 min-w-6 items-center justify-center rounded-full border-[1.5px] border-highlight-line bg-highlight px-1">
      <Label variant="badge">{children}</Label>
    </View>
  );
}
