import { useEffect } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../constants/limits';
import { questionProblem } from '../../evidence/runs/questionRule';
import type { QuestionForm } from '../../hooks/useQuestionForm';
import type { Result } from '../../hooks/useResult';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';

interface Props {
  form: QuestionForm;
  result: Result;
}

export function QuestionField({ form, result }: Props) {
  const { control, handleSubmit } = form;
  const { isValid } = useFormState({ control });
  const ask = handleSubmit(({ question }) => {
    if (result.canStart) {
      Keyboard.dismiss();
      result.start({ question: question.trim() });
    }
  });

  // A question stays in the field until it has been put to the model and answered.
  const answer = result.shown?.status === 'done' ? result.shown : null;
  useEffect(() => {
    if (
      answer?.contextRanges.length &&
      answer.question === form.getValues('question').trim()
    ) {
      form.reset({ question: '' });
    }
  }, [answer, form]);

  const button = result.active
    ? ({
        label: 'Stop',
        icon: 'stop',
        onPress: result.active.stop,
        disabled: !result.canStop,
      } as const)
    : ({
        label: 'Ask the model',
        icon: 'arrow-up',
        onPress: ask,
        disabled: !isValid || !result.canStart,
      } as const);

  return (
    <FormProvider {...form}>
      <Field
        name="question"
        label="Question"
        placeholder="Ask about this document"
        limit={MAX_QUESTION_LENGTH}
        problemWith={questionProblem}
        enterKeyHint="send"
        onSubmitEditing={() => ask()}
        beside={
          <IconButton {...button} tone="onAccent" className="bg-accent" />
        }
      />
    </FormProvider>
  );
}
