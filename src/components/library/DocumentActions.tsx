import { FormProvider, useForm } from 'react-hook-form';
import { useDeleteDocument, useRenameDocument } from '../../hooks/useDocuments';
import { titleProblem } from '../../services/library/titles';
import type { LibraryEntry } from '../../types/document';
import { Button } from '../common/Button';
import { ConfirmDialog, Dialog } from '../common/Dialog';
import { Field } from '../common/Field';
import { ErrorNotice } from '../common/Notice';
import { AfterOverlays } from '../common/overlays';
import { Sheet } from '../common/Sheet';

export interface RowAction {
  entry: LibraryEntry;
  step: 'menu' | 'rename' | 'delete';
}

function RenameDialog({
  entry,
  onClose,
}: {
  entry: LibraryEntry;
  onClose(): void;
}) {
  const form = useForm({
    defaultValues: { title: entry.title },
    mode: 'onChange',
  });
  const rename = useRenameDocument(entry.id);
  const save = form.handleSubmit(({ title }) =>
    rename.mutate(title, { onSuccess: onClose }),
  );
  const disabled = !form.formState.isValid || rename.isPending;
  return (
    <Dialog
      title="Rename document"
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', variant: 'tinted', onPress: onClose },
        { label: 'Save', disabled, onPress: save },
      ]}
    >
      <FormProvider {...form}>
        <Field
          autoFocus
          selectTextOnFocus
          name="title"
          label="Title"
          problemWith={titleProblem}
          enterKeyHint="done"
          onSubmitEditing={() => save()}
        />
      </FormProvider>
      <ErrorNotice error={rename.error} />
    </Dialog>
  );
}

interface Props extends RowAction {
  onChange(next: RowAction | null): void;
}

export function DocumentActions({ entry, step, onChange }: Props) {
  const deleteDocument = useDeleteDocument();
  const close = () => onChange(null);
  return step === 'menu' ? (
    <Sheet title={entry.title} onDismiss={close}>
      <Button
        label="Rename"
        icon="create-outline"
        variant="tinted"
        onPress={() => onChange({ entry, step: 'rename' })}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerTinted"
        onPress={() => onChange({ entry, step: 'delete' })}
      />
    </Sheet>
  ) : (
    <AfterOverlays>
      {step === 'rename' ? (
        <RenameDialog entry={entry} onClose={close} />
      ) : (
        <ConfirmDialog
          title="Delete this document?"
          message={`“${entry.title}” and its saved results will be removed from this device. Its clips stay on the Evidence Board.`}
          onConfirm={() => deleteDocument(entry.id)}
          onDismiss={close}
        />
      )}
    </AfterOverlays>
  );
}
