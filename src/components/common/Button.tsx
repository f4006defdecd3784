import { shadows } from '../../constants/shadows';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'rounded-control bg-accent px-4', tone: 'onAccent' },
  floating: { box: 'rounded-full bg-accent px-6', tone: 'onAccent' },
  tinted: { box: 'rounded-control bg-accent-tint px-4', tone: 'accent' },
  link: { box: 'rounded-control', tone: 'accent' },
  plain: { box: 'rounded-control px-2', tone: 'accent' },
  danger: { box: 'rounded-control bg-danger px-4', tone: 'onAccent' },
  dangerTinted: { box: 'rounded-control bg-danger-tint px-4', tone: 'danger' },
} as const;

const SIZES = {
  link: { spacing: 'gap-1', icon: 16, text: 'badge' },
  regular: { spacing: 'gap-2 py-2', icon: 18, text: 'control' },
  floating: { spacing: 'gap-2 py-4', icon: 22, text: 'strong' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Takes a share of the room left in its row. */
  grow?: boolean;
  /** For a button that unfolds a section: whether that is open. */
  expanded?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  grow,
  expanded,
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  const floating = variant === 'floating';
  const size = SIZES[floating || variant === 'link' ? variant : 'regular'];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      aria-expanded={expanded}
      className={`flex-row items-center justify-center ${box} ${size.spacing} ${grow ? 'grow' : ''}`}
      style={floating ? shadows.floating : undefined}
    >
      {icon && <Icon name={icon} tone={tone} size={size.icon} />}
      <Label variant={size.text} tone={tone} className="shrink text-center">
        {label}
      </Label>
      {expanded !== undefined && (
        <Icon
          name={expanded ? 'chevron-up' : 'chevron-down'}
          tone={tone}
          size={14}
        />
      )}
    </Touchable>
  );
}
