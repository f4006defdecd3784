import { memo } from 'react';
import { snippetAt } from '../../document/snippets';
import type { Place } from '../../evidence/clips/passageChoice';
import { placeLabel } from '../../evidence/display/labels';
import type { SourceText, TextRange } from '../../types/document';
import { Label } from '../common/Label';
import { MarkedText, shownText } from '../common/MarkedText';
import { ChoiceList, ChoiceRow } from './ChoiceList';

/** The field shows all of a long passage, so a row needs only its ends. */
const LONG_MIDDLE = /^(.{40}\S{0,15}).{20,}?(\S{0,15}.{40})$/su;

interface RowProps extends Place {
  source: SourceText;
  checked: boolean;
  onChoose(place: TextRange): void;
}

const PlaceRow = memo(
  ({ source, ordinal, checked, onChoose, ...range }: RowProps) => {
    const snippet = snippetAt(source, range);
    const words = snippet.words.replace(LONG_MIDDLE, '$1 … $2');
    const preview = { ...snippet, words };
    const name = ordinal ? `Occurrence ${ordinal}` : 'Printed differently';
    const heading = `${name} · ${placeLabel(snippet)}`;
    return (
      <ChoiceRow
        role="radio"
        label={`${heading}: ${shownText(preview)}`}
        checked={checked}
        onPress={() => onChoose(range)}
      >
        <Label variant="badge" tone="inkSecondary">
          {heading}
        </Label>
        <MarkedText snippet={preview} />
      </ChoiceRow>
    );
  },
);

interface Props extends Pick<RowProps, 'source' | 'onChoose'> {
  places: Place[];
  chosen?: Place;
}

export function OccurrencePicker({ places, chosen, ...shared }: Props) {
  return (
    <ChoiceList
      role="radiogroup"
      name="Occurrences"
      prompt={places.length > 1 ? 'Choose the one you mean' : undefined}
    >
      {places.map((place, index) => (
        <PlaceRow
          key={index}
          {...place}
          {...shared}
          checked={place === chosen}
        />
      ))}
    </ChoiceList>
  );
}
