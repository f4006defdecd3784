import { View } from 'react-native';
import { CLIP_STATUS_LABELS } from '../../constants/messages/clips';
import type { Clip } from '../../types/clip';
import { Card } from '../common/Card';
import { Label } from '../common/Label';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { Quote } from './Quote';
import { StatusBadge } from './StatusBadge';

export function ClipCard({ clip, onPress }: { clip: Clip; onPress(): void }) {
  const { quote, documentTitle, topic, status, page } = clip;
  return (
    <Touchable
      testID="clip"
      label={[quote, documentTitle, topic, CLIP_STATUS_LABELS[status]]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card className="gap-2 p-4">
        <View className="border-l-2 border-highlight-line pl-3">
          <Quote numberOfLines={3}>{quote}</Quote>
        </View>
        <Label variant="detail" tone="inkSecondary">
          {documentTitle}
          {page !== null && ` · p. ${page}`}
        </Label>
        <WrapRow className="gap-y-1">
          <StatusBadge status={status} />
          {topic !== '' && <Tag>{topic}</Tag>}
        </WrapRow>
      </Card>
    </Touchable>
  );
}
