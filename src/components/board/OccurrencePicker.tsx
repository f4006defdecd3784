import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { placeLabel } from '../../evidence/display/labels';
import { matchPreview } from '../../evidence/display/matchPreview';
import type { Snippet } from '../../types/document';
import { Label } from '../common/Label';
import { MarkedText, shownText } from '../common/MarkedText';
import { RadioMark } from '../common/RadioMark';
import { Touchable } from '../common/Touchable';
import { useScrollProps } from '../common/useScrollProps';

interface Props {
  occurrences: Snippet[];
  chosen?: Snippet;
  onChoose(start: number): void;
}

export const OccurrencePicker = memo(
  ({ occurrences, chosen, onChoose }: Props) => (
    // Scrolls by itself, so that 32 rows do not bury the topic and note.
    <ScrollView
      {...useScrollProps()}
      nestedScrollEnabled
      role="radiogroup"
      aria-label="Occurrences"
      className="max-h-[300px] shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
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
    </ScrollView>
  ),
);
