import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './tints';

interface Props {
  icon: IconName;
  tint?: Tint;
  large?: boolean;
}

export function IconTile({ icon, tint = 'accent', large }: Props) {
  const size = large ? 'h-16 w-16 rounded-card' : 'h-10 w-10 rounded-control';
  return (
    <View className={`items-center justify-center ${size} ${TINTS[tint]}`}>
      <Icon name={icon} tone={tint} size={large ? 30 : 20} />
    </View>
  );
}
