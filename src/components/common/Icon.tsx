import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import type { ColorToken } from '../../constants/palette';
import { useColors } from '../../context/AppearanceContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, tone = 'ink', size = 20 }: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />
  );
}
