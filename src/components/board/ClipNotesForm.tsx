import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useEditClip } from '../../hooks/useClips';
import type { Clip } from '../../types/clip';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/Dialog';
import { ErrorNotice } from '../common/Notice';
import { NoteFields } from './NoteFields';

export function ClipNotesForm({ clip: { id, topic, note } }: { clip: Clip }) {
  const form = useForm({ defaultValues: { topic, note }, mode: 'onChange' });
  const { isDirty, isValid } = form.formState;
  const edit = useEditClip(id);
  const save = form.handleSubmit(notes =>
    edit.mutate(notes, {
      onSuccess: () =>
        form.reset(notes, { keepValues: true, keepIsValid: true }),
    }),
  );

  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setExit(data.action));

  return (
    <FormProvider {...form}>
      <NoteFields />
      <ErrorNotice error={edit.error} />
      <Button
        label="Save changes"
        variant="tinted"
        disabled={!isDirty || !isValid || edit.isPending}
        onPress={save}
      />
      {exit && (
        <ConfirmDialog
          title="Discard your changes?"
          message="The topic and note will stay as they were last saved."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(exit)}
          onDismiss={() => setExit(null)}
        />
      )}
    </FormProvider>
  );
}
