import type { ColorToken } from '../../constants/palette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  tone?: ColorToken;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  tone,
  size = 22,
  onPress,
  className = '',
  ...props
}: Props) {
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}
