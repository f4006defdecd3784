import { View } from 'react-native';
import { useModelState } from '../../hooks/useModel';
import { Icon, type IconName } from '../common/Icon';
import { Label } from '../common/Label';

function Line({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} tone="inkSecondary" size={14} />
      <Label variant="caption" tone="inkSecondary" className="shrink">
        {children}
      </Label>
    </View>
  );
}

export function LibraryFootnote() {
  return (
    <View className="items-center gap-1.5">
      {useModelState() === 'available' && (
        <Line icon="sparkles">On-device AI is available</Line>
      )}
      <Line icon="lock-closed">Stored only on this device</Line>
    </View>
  );
}
