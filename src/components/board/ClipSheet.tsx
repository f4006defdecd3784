import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import {
  BOARD_FULL,
  NO_EXACT_MATCH,
  TOO_MANY_MATCHES,
  USE_DOCUMENT_WORDING,
} from '../../constants/messages/clips';
import { passageProblem } from '../../evidence/clips/fieldRules';
import { openingPassage } from '../../evidence/clips/passageChoice';
import { useAddClip } from '../../hooks/useClips';
import { useOccurrences } from '../../hooks/useOccurrences';
import type { SourceDocument, TextRange } from '../../types/document';
import type { Routes } from '../../types/navigation';
import { Button } from '../common/Button';
import { AS_IF_TYPED, Field } from '../common/Field';
import { ErrorNotice, Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { WrapRow } from '../common/WrapRow';
import { NoteFields } from './NoteFields';
import { OccurrencePicker } from './OccurrencePicker';
import { SentencePicker } from './SentencePicker';

interface Props {
  source: SourceDocument;
  /** The highlighted words or the pressed paragraph. May be empty. */
  prefill: TextRange;
  onClose(): void;
}

export function ClipSheet({ source, prefill, onClose }: Props) {
  const wordsAt = (range: TextRange | null) =>
    range ? source.text.slice(range.start, range.end) : '';
  const [opening] = useState(() => openingPassage(source, prefill));
  const form = useForm({
    defaultValues: { quote: wordsAt(opening), topic: '', note: '' },
    mode: 'onChange',
  });
  const { isValid, isDirty, isSubmitting } = form.formState;
  const passage = form.watch('quote');
  const { places, noMatch, hasMore, chosen, choose } = useOccurrences(
    source,
    passage,
    opening?.start ?? null,
  );
  const [sentences, setSentences] = useState<TextRange | null>(null);
  const [leaving, setLeaving] = useState(false);
  const addClip = useAddClip();
  const navigation = useNavigation<StackNavigationProp<Routes>>();
  const inFront = useIsFocused();

  const fillIn = (range: TextRange) =>
    form.setValue('quote', wordsAt(range), AS_IF_TYPED);
  const take = useLatestCallback((range: TextRange) => {
    fillIn(range);
    choose(range.start);
  });

  // `isSubmitting` turns true within the tap, so that a second one cannot save the clip twice.
  const save = form.handleSubmit(
    fields =>
      new Promise(onSettled =>
        addClip.mutate(
          {
            ...fields,
            documentId: source.id,
            sourceHash: source.textHash,
            occurrenceIndex: chosen?.ordinal ?? 0,
          },
          { onSuccess: onClose, onSettled },
        ),
      ),
  );

  function makeRoom() {
    addClip.reset();
    navigation.push('Board');
  }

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
      <WrapRow className="gap-y-2">
        {addClip.error?.message === BOARD_FULL && (
          <Button grow label="Make room" variant="tinted" onPress={makeRoom} />
        )}
        <Button
          grow
          label="Save"
          disabled={!isValid || !chosen || isSubmitting}
          onPress={save}
        />
      </WrapRow>
    </>
  );

  // While the user makes room on the Board, the sheet steps aside and its draft waits here.
  return (
    inFront && (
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
          {opening && (
            <SentencePicker
              source={source}
              paragraph={opening}
              picked={wordsAt(sentences) === passage ? sentences : null}
              onPick={picked => {
                setSentences(picked);
                take(picked ?? opening);
              }}
            />
          )}
          {noMatch && (
            <Notice tint="changed" icon="warning" title={NO_EXACT_MATCH}>
              {places.length > 0 && (
                <Button
                  label={USE_DOCUMENT_WORDING}
                  onPress={() => fillIn(places[0])}
                />
              )}
            </Notice>
          )}
          {hasMore && (
            <Notice
              tint="unchecked"
              icon="information-circle"
              title={TOO_MANY_MATCHES}
            />
          )}
          {places.length > 0 && (
            <OccurrencePicker
              source={source}
              places={places}
              chosen={chosen}
              onChoose={take}
            />
          )}
          <NoteFields />
        </FormProvider>
      </Sheet>
    )
  );
}
