import { useWindowDimensions, View } from 'react-native';
import { shadows } from '../../constants/shadows';
import { Button } from '../common/Button';
import { CitationNumber } from '../common/CitationNumber';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';

const NARROWEST_WITH_DRAWING = 390;
const TILTED = { transform: [{ rotate: '6deg' }] };

function CitedPageDrawing() {
  return (
    <View aria-hidden className="mr-1 justify-center">
      <View
        className="w-20 gap-2 rounded-preview bg-card py-3"
        style={[shadows.card, TILTED]}
      >
        <View className="ml-3 h-1.5 w-8 rounded-full bg-accent" />
        <View className="mx-3 h-1 rounded-full bg-line" />
        <View className="ml-3 h-1 w-10 rounded-full bg-line" />
        <View className="mx-2 h-3 border-b-2 border-highlight-line bg-highlight" />
        <View className="mx-3 h-1 rounded-full bg-line" />
        <View className="ml-3 h-1 w-8 rounded-full bg-line" />
      </View>
      <View className="absolute -left-3">
        <CitationNumber>{1}</CitationNumber>
      </View>
    </View>
  );
}

interface Props {
  onOpen(): void;
  onHide(): void;
}

export function SampleCard({ onOpen, onHide }: Props) {
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-accent-tint p-4">
      <View className="flex-1 gap-1">
        <Label variant="lead">See a cited summary</Label>
        <Label variant="secondary" tone="inkSecondary" className="pr-4">
          Open the sample and trace each claim to its exact words.
        </Label>
        <WrapRow className="mt-2">
          <Button label="Open sample" onPress={onOpen} />
          <Button label="Hide sample" variant="plain" onPress={onHide} />
        </WrapRow>
      </View>
      {useWindowDimensions().width >= NARROWEST_WITH_DRAWING && (
        <CitedPageDrawing />
      )}
    </View>
  );
}
