import { FormProvider, useForm } from 'react-hook-form';
import { useDeleteAllData } from '../../hooks/useStorage';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Label } from '../common/Label';
import { ErrorNotice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const CONFIRMATION = 'DELETE';

const confirmationProblem = (typed: string) =>
  CONFIRMATION.startsWith(typed)
    ? undefined
    : `Type ${CONFIRMATION} in capital letters.`;

export function DeleteAllSheet({ onClose }: { onClose(): void }) {
  const form = useForm({ defaultValues: { typed: '' }, mode: 'onChange' });
  const deleteAll = useDeleteAllData();
  return (
    <Sheet
      title="Delete all data"
      onDismiss={onClose}
      footer={
        <Button
          label="Delete everything"
          variant="danger"
          disabled={form.watch('typed') !== CONFIRMATION || deleteAll.isPending}
          onPress={() => deleteAll.mutate(undefined, { onSuccess: onClose })}
        />
      }
    >
      <Label tone="inkSecondary">
        This removes every document, result, clip and setting from this device.
        There is no backup, so it cannot be undone.
      </Label>
      <FormProvider {...form}>
        <Field
          name="typed"
          label={`Type ${CONFIRMATION} to confirm`}
          problemWith={confirmationProblem}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormProvider>
      <ErrorNotice error={deleteAll.error} />
    </Sheet>
  );
}
