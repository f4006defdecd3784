import { useState } from 'react';
import { View } from 'react-native';
import { counted } from '../../constants/messages/numbers';
import { placeLabel } from '../../evidence/display/labels';
import type { PagedRange } from '../../types/document';
import { Card, Divider } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { spoken } from '../common/format';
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

function Passage({
  range,
  text,
  onPress,
}: {
  range: PagedRange;
  text: string;
  onPress(): void;
}) {
  const words = text.slice(range.start, range.end).replace(/\s+/g, ' ').trim();
  return (
    <Touchable
      label={spoken(placeLabel(range), words)}
      onPress={onPress}
      className="gap-1 py-3"
    >
      <Label variant="badge" tone="accent">
        {placeLabel(range)}
      </Label>
      <Label variant="quote" numberOfLines={3}>
        {words}
      </Label>
    </Touchable>
  );
}

export function ContextUsed({ ranges, text, onOpen }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Card className="px-4">
      <WrapRow className="py-1">
        <Touchable
          label="Context used"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          className="grow flex-row items-center gap-2"
        >
          <Icon
            name={open ? 'chevron-down' : 'chevron-forward'}
            tone="inkSecondary"
            size={18}
          />
          <Label variant="strong" className="shrink">
            Context used
          </Label>
        </Touchable>
        <Tag>{counted(ranges.length, 'passage')}</Tag>
      </WrapRow>
      {open && (
        <FadeIn>
          {ranges.map((range, index) => (
            <View key={index} testID="context-passage">
              <Divider />
              {text === null ? (
                <Label variant="badge" tone="inkSecondary" className="py-3">
                  {placeLabel(range)}
                </Label>
              ) : (
                <Passage
                  range={range}
                  text={text}
                  onPress={() => onOpen(index)}
                />
              )}
            </View>
          ))}
        </FadeIn>
      )}
    </Card>
  );
}
