import { useMemo } from 'react';
import { contains } from '../../document/ranges';
import { sentencesIn } from '../../document/sentences';
import { afterTapOn } from '../../evidence/clips/passageChoice';
import type { SourceText, TextRange } from '../../types/document';
import { Label } from '../common/Label';
import { ChoiceList, ChoiceRow } from './ChoiceList';

interface Props {
  source: SourceText;
  paragraph: TextRange;
  /** Null while the passage is all of the paragraph, or was typed. */
  picked: TextRange | null;
  onPick(sentences: TextRange | null): void;
}

/** Narrows a passage of several sentences by tap. */
export function SentencePicker({ source, paragraph, picked, onPick }: Props) {
  const sentences = useMemo(
    () => sentencesIn(source, paragraph),
    [source, paragraph],
  );
  return (
    sentences.length > 1 && (
      <ChoiceList role="group" name="Sentences" prompt="Or pick its sentences">
        {sentences.map(sentence => (
          <ChoiceRow
            key={sentence.start}
            role="checkbox"
            label={sentence.text}
            checked={picked !== null && contains(picked, sentence)}
            onPress={() => onPick(afterTapOn(sentence, picked, sentences))}
          >
            <Label variant="quote" numberOfLines={2}>
              {sentence.text}
            </Label>
          </ChoiceRow>
        ))}
      </ChoiceList>
    )
  );
}
