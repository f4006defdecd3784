import { View } from 'react-native';
import { RUN_KIND_LABELS } from '../../constants/messages/results';
import type { AiRun, RunKind } from '../../types/run';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { formatMoment, spoken } from '../common/format';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Label } from '../common/Label';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';

const ICONS: Record<RunKind, IconName> = {
  summary: 'sparkles',
  answer: 'chatbubble-ellipses',
  keyPoints: 'key',
  actionItems: 'checkbox',
  outline: 'list',
  glossary: 'book',
};

const FAILED = {
  label: 'Failed',
  icon: 'alert-circle',
  tint: 'danger',
} as const;
const OUTDATED = {
  label: 'Earlier version',
  icon: 'time',
  tint: 'changed',
} as const;

interface Props {
  run: AiRun;
  currentHash: string;
  onOpen(): void;
  onDelete(): void;
}

export function HistoryRow({ run, currentHash, onOpen, onDelete }: Props) {
  const title = run.question ?? RUN_KIND_LABELS[run.kind];
  const time = formatMoment(run.createdAt);
  const badges = [
    ...(run.status === 'failed' ? [FAILED] : []),
    ...(run.sourceHash === currentHash ? [] : [OUTDATED]),
  ];
  return (
    <Card className="flex-row items-center pr-1">
      <Touchable
        label={spoken(title, time, ...badges.map(badge => badge.label))}
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 p-3"
      >
        <IconTile icon={ICONS[run.kind]} />
        <View className="flex-1 gap-1">
          <Label variant="strong">{title}</Label>
          <WrapRow className="gap-y-1">
            <Label variant="caption" tone="inkSecondary">
              {time}
            </Label>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </WrapRow>
        </View>
      </Touchable>
      <IconButton
        label={`Delete ${title}`}
        icon="trash-outline"
        tone="danger"
        size={20}
        onPress={onDelete}
      />
    </Card>
  );
}
