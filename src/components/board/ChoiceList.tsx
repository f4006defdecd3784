import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../common/Icon';
import { Label } from '../common/Label';
import { RadioMark } from '../common/RadioMark';
import { Touchable } from '../common/Touchable';
import { useScrollProps } from '../common/useScrollProps';

interface ListProps {
  role: 'radiogroup' | 'group';
  name: string;
  prompt: string;
  children: ReactNode;
}

/** Scrolls by itself, so that many rows do not bury the topic and note. */
export function ChoiceList({ role, name, prompt, children }: ListProps) {
  return (
    <View className="gap-1">
      <Label variant="field">{prompt}</Label>
      <ScrollView
        {...useScrollProps()}
        nestedScrollEnabled
        role={role}
        aria-label={name}
        className="max-h-[260px] shrink-0 grow-0"
        contentContainerClassName="gap-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface RowProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress(): void;
  children: ReactNode;
}

export function ChoiceRow({ checked, children, ...control }: RowProps) {
  return (
    <Touchable
      {...control}
      aria-checked={checked}
      className={`flex-row gap-3 rounded-control border p-3 ${checked ? 'border-accent bg-accent-tint' : 'border-line bg-card'}`}
    >
      {control.role === 'radio' ? (
        <RadioMark checked={checked} />
      ) : (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          tone={checked ? 'accent' : 'fieldBorder'}
        />
      )}
      <View className="flex-1 gap-1">{children}</View>
    </Touchable>
  );
}
