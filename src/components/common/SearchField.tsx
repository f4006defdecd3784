import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** Each hit of a far longer query would hold up the screen. */
const LONGEST_QUERY = 1000;

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`border-field-border pl-10 ${value ? 'pr-touch' : 'pr-3'}`}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" tone="inkSecondary" />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear"
          icon="close-circle"
          tone="inkSecondary"
          size={20}
          onPress={() => onChange('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
