import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { MAX_NOTE_LENGTH, MAX_TOPIC_LENGTH } from '../../constants/limits';
import { topicsOf } from '../../evidence/clips/boardFilter';
import { noteProblem, topicProblem } from '../../evidence/clips/fieldRules';
import { useClips } from '../../hooks/useClips';
import type { ClipNotes } from '../../types/clip';
import { Chips } from '../common/Chips';
import { AS_IF_TYPED, Field } from '../common/Field';

function TopicsInUse() {
  const topics = topicsOf(useClips().data ?? []);
  const { setValue } = useFormContext<ClipNotes>();
  const typed = useWatch<ClipNotes, 'topic'>({ name: 'topic' });
  return (
    topics.length > 0 && (
      <Chips
        oneRow
        label="Topics in use"
        options={topics.map(topic => ({ value: topic, label: topic }))}
        chosen={typed.trim()}
        onChoose={topic => setValue('topic', topic, AS_IF_TYPED)}
      />
    )
  );
}

/** Memoized, since the clip sheet is redrawn at every keystroke in its passage. */
export const NoteFields = memo(() => (
  <>
    <Field
      name="topic"
      label="Topic"
      placeholder="Optional"
      limit={MAX_TOPIC_LENGTH}
      problemWith={topicProblem}
    />
    <TopicsInUse />
    <Field
      multiline
      name="note"
      label="Note"
      placeholder="Optional"
      limit={MAX_NOTE_LENGTH}
      problemWith={noteProblem}
      className="max-h-40 min-h-24"
    />
  </>
));
