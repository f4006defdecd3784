import { memo } from 'react';
import { MAX_NOTE_LENGTH, MAX_TOPIC_LENGTH } from '../../constants/limits';
import { noteProblem, topicProblem } from '../../evidence/clips/fieldRules';
import { Field } from '../common/Field';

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
