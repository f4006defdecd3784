import { useContext } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { ignoreSecondTap, InOverlay } from './overlays';

interface Props extends PressableProps {
  /** The accessible name. */
  label: string;
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  onPress,
  ...props
}: Props) {
  const actsOnce = useContext(InOverlay) && role === 'button';
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-touch min-w-touch max-w-full active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={event => {
        if (actsOnce) {
          ignoreSecondTap();
        }
        onPress?.(event);
      }}
      {...props}
    />
  );
}
