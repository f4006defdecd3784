import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { TOO_MANY_MATCHES } from '../../constants/messages/clips';
import { passageProblem } from '../../evidence/clips/fieldRules';
import { useAddClip } from '../../hooks/useClips';
import { useOccurrences } from '../../hooks/useOccurrences';
import type { SourceDocument, TextRange } from '../../types/document';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Label } from '../common/Label';
import { ErrorNotice, Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { WrapRow } from '../common/WrapRow';
import { NoMatchNotice } from './NoMatchNotice';
import { NoteFields } from './NoteFields';
import { OccurrencePicker } from './OccurrencePicker';

interface Props {
  source: SourceDocument;
  /** The words to start from. May be empty. */
  prefill: TextRange;
  onClose(): void;
}

export function ClipSheet({ source, prefill, onClose }: Props) {
  const prefilled = source.text.slice(prefill.start, prefill.end);
  const form = useForm({
    defaultValues: { quote: prefilled, topic: '', note: '' },
    mode: 'onChange',
  });
  const { isValid, isDirty, isSubmitting } = form.formState;
  const passage = form.watch('quote');
  const { occurrences, noMatch, hasMore, chosen, choose } = useOccurrences(
    source,
    passage,
    prefilled ? prefill.start : null,
  );
  const addClip = useAddClip();
  const [leaving, setLeaving] = useState(false);

  const occurrenceIndex = chosen ? occurrences.indexOf(chosen) + 1 : 0;
  // `isSubmitting` turns true within the tap, so that a second one cannot save the clip twice.
  const save = form.handleSubmit(
    fields =>
      new Promise(onSettled =>
        addClip.mutate(
          {
            ...fields,
            documentId: source.id,
            sourceHash: source.textHash,
            occurrenceIndex,
          },
          { onSuccess: onClose, onSettled },
        ),
      ),
  );

  const footer = leaving ? (
    <Notice tint="changed" icon="warning" title="Discard what you typed?">
      <WrapRow className="gap-y-2">
        <Button grow label="Keep editing" onPress={() => setLeaving(false)} />
        <Button grow label="Discard" variant="danger" onPress={onClose} />
      </WrapRow>
    </Notice>
  ) : (
    <>
      <ErrorNotice error={addClip.error} />
      <Button
        label="Save"
        disabled={!isValid || occurrenceIndex === 0 || isSubmitting}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet
      tall
      title="Clip evidence"
      footer={footer}
      onDismiss={isDirty ? () => setLeaving(true) : onClose}
    >
      <FormProvider {...form}>
        <Field
          serif
          multiline
          name="quote"
          label="Passage"
          placeholder="The exact words, or long-press a paragraph in the document"
          problemWith={passageProblem}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          className="max-h-40 min-h-24"
        />
        {noMatch && (
          <NoMatchNotice
            text={source.text}
            passage={passage}
            onUseWording={wording =>
              form.setValue('quote', wording, {
                shouldValidate: true,
                shouldDirty: true,
              })
            }
          />
        )}
        {hasMore && (
          <Notice
            tint="unchecked"
            icon="information-circle"
            title={TOO_MANY_MATCHES}
          />
        )}
        {occurrences.length > 1 && (
          <Label variant="field">Choose the one you mean</Label>
        )}
        {occurrences.length > 0 && (
          <OccurrencePicker
            occurrences={occurrences}
            chosen={chosen}
            onChoose={choose}
          />
        )}
        <NoteFields />
      </FormProvider>
    </Sheet>
  );
}
