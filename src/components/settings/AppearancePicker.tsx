import { View } from 'react-native';
import { shadows } from '../../constants/shadows';
import { useScheme } from '../../context/AppearanceContext';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { Appearance } from '../../types/settings';
import { Label } from '../common/Label';
import { RadioMark } from '../common/RadioMark';
import { Touchable } from '../common/Touchable';
import { SchemeMiniature } from './SchemeMiniature';

const OPTIONS: [Appearance, string][] = [
  ['light', 'Light'],
  ['dark', 'Dark'],
  ['system', 'System'],
];

export function AppearancePicker() {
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
        {OPTIONS.map(([appearance, label]) => {
          const checked = appearance === chosen;
          const look = checked
            ? 'border-accent bg-accent-tint'
            : 'border-card bg-card dark:border-line';
          return (
            <View key={appearance} className="min-w-[33%] grow p-1">
              <Touchable
                role="radio"
                label={label}
                aria-checked={checked}
                onPress={() => changeSettings({ appearance })}
                className={`gap-2 rounded-card border-2 p-1.5 pb-2 ${look}`}
                style={shadows.card}
              >
                <SchemeMiniature appearance={appearance} />
                <View className="flex-row items-center justify-center gap-1">
                  <RadioMark checked={checked} />
                  <Label variant="control" tone={checked ? 'accent' : 'ink'}>
                    {label}
                  </Label>
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
      <Label variant="secondary" tone="inkSecondary" className="px-1">
        {chosen === 'system'
          ? `Follows your device, which is ${scheme} right now.`
          : `Always ${chosen}, whatever your device is set to.`}
      </Label>
    </View>
  );
}
