import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { withCommas } from '../../constants/messages/numbers';
import { codePointLength } from '../../document/codePoints';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Input, type InputProps } from './Input';
import { Label } from './Label';
import { WrapRow } from './WrapRow';

/** For `setValue`, where a tap fills a field in. */
export const AS_IF_TYPED = { shouldValidate: true, shouldDirty: true };

interface Props extends InputProps {
  /** Its name in the surrounding `FormProvider`'s form. */
  name: string;
  problemWith(value: string): string | undefined;
  /** Shown as a count. Longer text gets a message and is never cut. */
  limit?: number;
  beside?: ReactNode;
}

export function Field({
  name,
  problemWith,
  limit,
  beside,
  className = '',
  ...input
}: Props) {
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { validate: problemWith },
  });
  // An empty field only disables its button: nothing is wrong with it yet.
  const problem = field.value === '' ? undefined : fieldState.error?.message;
  useAnnouncement(problem);
  return (
    <View className="gap-1">
      <WrapRow className="justify-between">
        <Label variant="field">{input.label}</Label>
        {limit !== undefined && (
          <Label variant="caption" tone={problem ? 'danger' : 'inkSecondary'}>
            {withCommas(codePointLength(field.value))} / {withCommas(limit)}
          </Label>
        )}
      </WrapRow>
      <View className="flex-row items-center gap-2">
        <Input
          {...input}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          className={`min-w-0 flex-1 px-3 ${problem ? 'border-danger' : 'border-field-border'} ${className}`}
        />
        {beside}
      </View>
      {problem && (
        <Label role="alert" variant="secondary" tone="danger">
          {problem}
        </Label>
      )}
    </View>
  );
}
