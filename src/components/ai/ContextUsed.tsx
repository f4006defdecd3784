import { useState } from 'react';
import { View } from 'react-native';
import { counted } from '../../constants/messages/numbers';
import { placeLabel } from '../../evidence/display/labels';
import type { PagedRange } from '../../types/document';
import { Card, Divider } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { Icon } from '../common/Icon';
import { Label } from '../common/Label';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';

interface Props {
  ranges: PagedRange[];
  /** Null once the text that was sent has been replaced. */
  text: string | null;
  onOpen(index: number): void;
}

function Passages({ ranges, text, onOpen }: Props) {
  return ranges.map((range, index) => (
    <View key={index} testID="context-passage">
      <Divider />
      {text === null ? (
        <Label variant="badge" tone="inkSecondary" className="py-3">
          {placeLabel(range)}
        </Label>
      ) : (
        <Touchable
          label={`Passage ${index + 1}, ${placeLabel(range)}`}
          onPress={() => onOpen(index)}
          className="gap-1 py-3"
        >
          <Label variant="badge" tone="accent">
            {placeLabel(range)}
          </Label>
          <Label variant="quote" numberOfLines={3}>
            {text.slice(range.start, range.end).replace(/\s+/g, ' ').trim()}
          </Label>
        </Touchable>
      )}
    </View>
  ));
}

export function ContextUsed(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Card className="px-4">
      <Touchable
        label="Context used"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-2 py-3"
      >
        <WrapRow className="flex-1">
          <Label variant="strong">Context used</Label>
          <Tag>{counted(props.ranges.length, 'passage')}</Tag>
        </WrapRow>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="inkSecondary" />
      </Touchable>
      {open && (
        <FadeIn>
          <Passages {...props} />
        </FadeIn>
      )}
    </Card>
  );
}
