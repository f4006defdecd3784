import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spoken } from '../common/format';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Label } from '../common/Label';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  badge?: ReactNode;
  destructive?: boolean;
  onPress?(): void;
}

export function SettingRow({
  icon,
  title,
  detail,
  badge,
  destructive,
  onPress,
}: Props) {
  const row = (
    <View className="flex-row items-center gap-3 p-3">
      <IconTile icon={icon} tint={destructive ? 'danger' : 'accent'} />
      <WrapRow className="flex-1 justify-between gap-y-1">
        <View className="max-w-full">
          <Label variant="strong" tone={destructive ? 'danger' : 'ink'}>
            {title}
          </Label>
          <Label variant="secondary" tone="inkSecondary">
            {detail}
          </Label>
        </View>
        {badge}
      </WrapRow>
      {onPress && <Icon name="chevron-forward" tone="fieldBorder" size={18} />}
    </View>
  );
  return onPress ? (
    <Touchable label={spoken(title, detail)} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}
