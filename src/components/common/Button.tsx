import { shadows } from '../../constants/shadows';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'rounded-control bg-accent px-4', tone: 'onAccent' },
  floating: { box: 'rounded-full bg-accent px-6', tone: 'onAccent' },
  tinted: { box: 'rounded-control bg-accent-tint px-4', tone: 'accent' },
  plain: { box: 'rounded-control px-2', tone: 'accent' },
  danger: { box: 'rounded-control bg-danger px-4', tone: 'onAccent' },
  dangerTinted: { box: 'rounded-control bg-danger-tint px-4', tone: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Takes a share of the room left in its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  grow,
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  const floating = variant === 'floating';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`flex-row items-center justify-center gap-2 ${box} ${floating ? 'py-4' : 'py-2'} ${grow ? 'grow' : ''}`}
      style={floating ? shadows.floating : undefined}
    >
      {icon && <Icon name={icon} tone={tone} size={floating ? 22 : 18} />}
      <Label
        variant={floating ? 'strong' : 'control'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Label>
    </Touchable>
  );
}
