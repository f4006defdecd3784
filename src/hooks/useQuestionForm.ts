import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

export type QuestionForm = ReturnType<typeof useQuestionForm>;

const draftKey = (documentId: string) => ['question', documentId];

/** A half-typed question is still there after a look back at the document. */
export function useQuestionForm(documentId: string) {
  const client = useQueryClient();
  const form = useForm({
    defaultValues: {
      question: client.getQueryData<string>(draftKey(documentId)) ?? '',
    },
    mode: 'onChange',
  });

  useEffect(
    () => () => {
      client.setQueryData(draftKey(documentId), form.getValues('question'));
    },
    [client, documentId, form],
  );

  return form;
}
