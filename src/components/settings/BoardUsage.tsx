import { useMemo } from 'react';
import { View } from 'react-native';
import { withCommas } from '../../constants/messages/numbers';
import { MAX_CLIP_BYTES, MAX_CLIPS } from '../../constants/limits';
import { clipBytes } from '../../evidence/clips/capacity';
import { useClips } from '../../hooks/useClips';
import { Card } from '../common/Card';
import { Label } from '../common/Label';
import { Meter } from '../common/Meter';
import { ErrorNotice } from '../common/Notice';
import { WrapRow } from '../common/WrapRow';

const KIB = 1024;

function Usage({
  label,
  figure,
  fraction,
}: {
  label: string;
  figure: string;
  fraction: number;
}) {
  return (
    <View className="gap-2">
      <WrapRow className="justify-between">
        <Label variant="field">{label}</Label>
        <Label variant="secondary" tone="inkSecondary">
          {figure}
        </Label>
      </WrapRow>
      <Meter label={label} fraction={fraction} />
    </View>
  );
}

export function BoardUsage() {
  const { data: clips, error, refetch } = useClips();
  const bytes = useMemo(() => (clips?.length ? clipBytes(clips) : 0), [clips]);
  if (!clips) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  const size =
    bytes < KIB
      ? `${bytes} bytes`
      : `${withCommas(Math.ceil(bytes / KIB))} KiB`;
  return (
    <Card className="gap-4 p-4">
      <Usage
        label="Clips"
        figure={`${clips.length} of ${MAX_CLIPS}`}
        fraction={clips.length / MAX_CLIPS}
      />
      <Usage
        label="Clip data"
        figure={`${size} of ${MAX_CLIP_BYTES / KIB / KIB} MiB`}
        fraction={bytes / MAX_CLIP_BYTES}
      />
    </Card>
  );
}
