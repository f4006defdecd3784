import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';
import { WrapRow } from './WrapRow';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  /** Scrolls sideways, for options of any number. */
  oneRow?: boolean;
}

export function Chips<Value>({
  label,
  options,
  chosen,
  onChoose,
  oneRow,
}: Props<Value>) {
  const chips = (
    <WrapRow role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const checked = option.value === chosen;
        const look = checked
          ? 'border-accent bg-accent'
          : 'border-field-border bg-card';
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={checked}
            label={option.label}
            onPress={() => onChoose(option.value)}
            className="justify-center py-1"
          >
            <View
              className={`flex-row items-center gap-1 rounded-full border px-3 py-1.5 ${look}`}
            >
              {checked && <Icon name="checkmark" tone="onAccent" size={16} />}
              <Label
                variant="field"
                tone={checked ? 'onAccent' : 'ink'}
                className="shrink"
              >
                {option.label}
              </Label>
            </View>
          </Touchable>
        );
      })}
    </WrapRow>
  );
  return oneRow ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}
