import { Icon } from './Icon';

export function RadioMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="checkmark-circle" tone="accent" />
  ) : (
    <Icon name="ellipse-outline" tone="fieldBorder" />
  );
}
