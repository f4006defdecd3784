import { memo } from 'react';
import { View } from 'react-native';
import { placeLabel } from '../../evidence/display/labels';
import { matchPreview } from '../../evidence/display/matchPreview';
import type { Snippet } from '../../types/document';
import { Label } from '../common/Label';
import { MarkedText, shownText } from '../common/MarkedText';
import { RadioMark } from '../common/RadioMark';
import { Touchable } from '../common/Touchable';

interface Props {
  occurrences: Snippet[];
  chosen?: Snippet;
  onChoose(start: number): void;
}

export const OccurrencePicker = memo(
  ({ occurrences, chosen, onChoose }: Props) => (
    <View role="radiogroup" aria-label="Occurrences" className="gap-2">
      {occurrences.map((occurrence, index) => {
        const preview = matchPreview(occurrence);
        const checked = occurrence === chosen;
        const heading = `Occurrence ${index + 1} · ${placeLabel(occurrence)}`;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={checked}
            label={`${heading}: ${shownText(preview)}`}
            onPress={() => onChoose(occurrence.start)}
            className={`flex-row gap-3 rounded-control border p-3 ${checked ? 'border-accent bg-accent-tint' : 'border-line bg-card'}`}
          >
            <RadioMark checked={checked} />
            <View className="flex-1 gap-1">
              <Label variant="badge" tone="inkSecondary">
                {heading}
              </Label>
              <MarkedText snippet={preview} />
            </View>
          </Touchable>
        );
      })}
    </View>
  ),
);
