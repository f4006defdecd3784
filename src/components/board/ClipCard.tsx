import { CLIP_STATUS_LABELS } from '../../constants/messages/clips';
import { quoteAsRead } from '../../evidence/clips/quoteAsRead';
import type { Clip } from '../../types/clip';
import { Card } from '../common/Card';
import { spoken } from '../common/format';
import { Label } from '../common/Label';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { Quote } from './Quote';
import { StatusBadge } from './StatusBadge';

export function ClipCard({ clip, onPress }: { clip: Clip; onPress(): void }) {
  const { documentTitle, topic, status, page } = clip;
  const words = quoteAsRead(clip);
  const source =
    page === null ? documentTitle : `${documentTitle} · p. ${page}`;
  return (
    <Touchable
      testID="clip"
      label={spoken(words, source, CLIP_STATUS_LABELS[status], topic)}
      onPress={onPress}
    >
      <Card className="gap-2 p-4">
        <Quote numberOfLines={3}>{words}</Quote>
        <Label variant="detail" tone="inkSecondary">
          {source}
        </Label>
        <WrapRow className="gap-y-1">
          <StatusBadge status={status} />
          {topic !== '' && <Tag>{topic}</Tag>}
        </WrapRow>
      </Card>
    </Touchable>
  );
}
