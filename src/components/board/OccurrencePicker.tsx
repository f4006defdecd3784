import { memo } from 'react';
import { shownText } from '../../document/snippets';
import { widen } from '../../document/ranges';
import { snippetAt } from '../../document/snippets';
import type { Place } from '../../evidence/clips/passageChoice';
import { placeLabel } from '../../evidence/display/labels';
import type { SourceText, TextRange } from '../../types/document';
import { Label } from '../common/Label';
import { MarkedText } from '../common/MarkedText';
import { ChoiceList, ChoiceRow } from './ChoiceList';

/** The field holds all of a long passage, so a row needs only its start. */
const MOST_SHOWN = 160;

function previewOf(source: SourceText, { start, end }: TextRange) {
  const cut = widen(source.text, { start, end: start }, MOST_SHOWN).end;
  return end <= cut
    ? snippetAt(source, { start, end })
    : { ...snippetAt(source, { start, end: cut }), end, after: '…' };
}

interface RowProps extends Place {
  source: SourceText;
  checked: boolean;
  onChoose(place: TextRange): void;
}

const PlaceRow = memo(
  ({ source, ordinal, checked, onChoose, ...range }: RowProps) => {
    const preview = previewOf(source, range);
    const name = ordinal ? `Occurrence ${ordinal}` : 'Printed differently';
    const heading = `${name} · ${placeLabel(preview)}`;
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
      prompt={places.length > 1 ? 'Choose the one you mean' : 'Where it stands'}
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
