import { Pressable, type PressableProps } from 'react-native';

interface Props extends PressableProps {
  /** The accessible name. */
  label: string;
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  ...props
}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-touch min-w-touch max-w-full active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
