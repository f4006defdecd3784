import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Label } from './Label';
import { WrapRow } from './WrapRow';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-2 py-8">
      <IconTile icon={icon} large />
      <Label variant="empty" role="heading" className="text-center">
        {title}
      </Label>
      <Label tone="inkSecondary" className="text-center">
        {message}
      </Label>
      <WrapRow className="mt-2 max-w-full justify-center gap-y-2">
        {children}
      </WrapRow>
    </View>
  );
}
