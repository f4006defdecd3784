import { View } from 'react-native';
import { counted } from '../../constants/messages/numbers';
import {
  EARLIER_VERSION,
  RUN_KIND_LABELS,
  STOPPED_EARLY,
} from '../../constants/messages/results';
import { coverageLabel, shortfallLabel } from '../../evidence/display/labels';
import { claimsInView } from '../../evidence/results/claimsInView';
import { isList } from '../../evidence/results/selectResult';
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
const STOPPED = {
  label: STOPPED_EARLY,
  icon: 'stop-circle',
  tint: 'unchecked',
} as const;
const OUTDATED = {
  label: EARLIER_VERSION,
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
  const { cited } = claimsInView(run.items);
  const first = cited.at(0)?.claim;
  const opening = first?.text ?? run.error ?? shortfallLabel(run);
  const extent = [
    isList(run.kind) && cited.length > 0 && counted(cited.length, 'item'),
    run.contextRanges.length > 0 && coverageLabel(run),
  ]
    .filter(Boolean)
    .join(' · ');
  const badges = [
    ...(run.status === 'failed' ? [FAILED] : []),
    ...(run.status === 'done' && run.ending === 'stopped' ? [STOPPED] : []),
    ...(run.sourceHash === currentHash ? [] : [OUTDATED]),
  ];
  return (
    <Card className="flex-row items-start pr-1">
      <Touchable
        label={spoken(
          title,
          time,
          opening,
          extent,
          ...badges.map(badge => badge.label),
        )}
        onPress={onOpen}
        className="flex-1 flex-row items-start gap-3 py-3 pl-3"
      >
        <IconTile icon={ICONS[run.kind]} />
        <View className="flex-1 gap-1">
          <WrapRow>
            <Label variant="strong">{title}</Label>
            <Label variant="caption" tone="inkSecondary">
              {time}
            </Label>
          </WrapRow>
          {opening !== '' && (
            <Label
              variant={first?.wording === 'document' ? 'quote' : 'secondary'}
              numberOfLines={2}
            >
              {opening}
            </Label>
          )}
          {extent !== '' && (
            <Label variant="caption" tone="inkSecondary">
              {extent}
            </Label>
          )}
          {badges.length > 0 && (
            <WrapRow className="gap-y-1">
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </WrapRow>
          )}
        </View>
      </Touchable>
      <IconButton
        label={`Delete ${title}`}
        icon="trash-outline"
        tone="danger"
        size={20}
        onPress={onDelete}
        className="mt-0.5"
      />
    </Card>
  );
}
