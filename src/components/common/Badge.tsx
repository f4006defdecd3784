import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { TINTS, type Tint } from './tints';

interface Props {
  label: string;
  icon: IconName;
  tint: Tint;
  /** Without its pill, for use inside a card's own line. */
  bare?: boolean;
}

/** A status: colour, icon and word together. */
export function Badge({ label, icon, tint, bare }: Props) {
  const pill = bare ? '' : `rounded-full px-2 py-1 ${TINTS[tint]}`;
  return (
    <View className={`max-w-full flex-row items-center gap-1 ${pill}`}>
      <Icon name={icon} tone={tint} size={14} />
      <Label variant="badge" tone={tint} className="shrink">
        {label}
      </Label>
    </View>
  );
}
