import { memo } from 'react';
import { View } from 'react-native';
import { shadows } from '../../constants/shadows';
import { useScheme } from '../../context/AppearanceContext';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { Appearance } from '../../types/settings';
import { Icon, type IconName } from '../common/Icon';
import { Label } from '../common/Label';
import { RadioMark } from '../common/RadioMark';
import { Touchable } from '../common/Touchable';
import { SchemeMiniature } from './SchemeMiniature';

const OPTIONS: { appearance: Appearance; label: string; icon: IconName }[] = [
  { appearance: 'light', label: 'Light', icon: 'sunny-outline' },
  { appearance: 'dark', label: 'Dark', icon: 'moon-outline' },
  { appearance: 'system', label: 'System', icon: 'contrast-outline' },
];

interface Props {
  /** Icons in place of the miniatures, for where the page behind shows the effect. */
  compact?: boolean;
}

interface CardProps extends Props {
  option: (typeof OPTIONS)[number];
  checked: boolean;
  onChoose(change: { appearance: Appearance }): void;
}

const OptionCard = memo(({ option, checked, compact, onChoose }: CardProps) => {
  const { appearance, label, icon } = option;
  const tone = checked ? 'accent' : 'ink';
  const unchosen = compact
    ? 'border border-field-border p-px'
    : 'border-2 border-card bg-card dark:border-line';
  const look = checked ? 'border-2 border-accent bg-accent-tint' : unchosen;
  const name = (
    <Label variant="control" tone={tone}>
      {label}
    </Label>
  );
  return (
    <View className="min-w-[33%] grow p-1">
      <Touchable
        role="radio"
        label={label}
        aria-checked={checked}
        onPress={() => onChoose({ appearance })}
        className={`${compact ? 'rounded-control' : 'rounded-card'} ${look}`}
        style={compact ? undefined : shadows.card}
      >
        {compact ? (
          <View className="items-center gap-1.5 px-2 py-4">
            <Icon name={icon} tone={tone} size={24} />
            {name}
          </View>
        ) : (
          <View className="gap-2 p-1.5 pb-2">
            <SchemeMiniature appearance={appearance} />
            <View className="flex-row items-center justify-center gap-1">
              <RadioMark checked={checked} />
              {name}
            </View>
          </View>
        )}
      </Touchable>
    </View>
  );
});

export function AppearancePicker({ compact }: Props) {
  const chosen = useSettings()?.appearance;
  const changeSettings = useChangeSettings();
  const scheme = useScheme();
  return (
    <View className="gap-2">
      <View
        role="radiogroup"
        aria-label="Appearance"
        className="-m-1 flex-row flex-wrap"
      >
        {OPTIONS.map(option => (
          <OptionCard
            key={option.appearance}
            option={option}
            checked={option.appearance === chosen}
            compact={compact}
            onChoose={changeSettings}
          />
        ))}
      </View>
      <Label variant="secondary" tone="inkSecondary" className="px-1">
        {chosen === 'system'
          ? `Follows your device, which is ${scheme} right now.`
          : `Always ${chosen}, whatever your device is set to.`}
      </Label>
    </View>
  );
}
