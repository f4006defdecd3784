import { View } from 'react-native';
import { counted } from '../../constants/messages/numbers';
import { coverageLabel } from '../../evidence/display/coverage';
import { coverageCells } from '../../evidence/results/coverageCells';
import type { TextRange } from '../../types/document';
import type { Coverage } from '../../types/run';
import { formatShare } from '../common/format';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';

const Dot = () => (
  <View className="h-1.5 w-1.5 rounded-full bg-highlight-line" />
);

interface Props {
  coverage: Coverage;
  citations?: TextRange[];
}

export function CoverageCells({ coverage, citations = [] }: Props) {
  return (
    <View aria-hidden className="h-5 flex-row gap-0.5">
      {coverageCells(coverage, citations).map(({ read, cited }, index) => (
        <View key={index} className="flex-1 items-center justify-end gap-0.5">
          {cited && <Dot />}
          <View
            className={`w-full rounded-sm ${read ? 'h-3 bg-accent' : 'h-2 bg-line'}`}
          />
        </View>
      ))}
    </View>
  );
}

export function CoverageStrip({ coverage, citations = [] }: Props) {
  const share = formatShare(
    coverage.contextChunkIndexes.length,
    coverage.chunkCount,
  );
  return (
    <View className="gap-1.5 px-1">
      <CoverageCells coverage={coverage} citations={citations} />
      <WrapRow className="justify-between">
        <Label variant="detail">
          {coverageLabel(coverage)} · {share}
        </Label>
        {citations.length > 0 && (
          <View className="flex-row items-center gap-1">
            <Dot />
            <Label variant="caption" tone="inkSecondary">
              {counted(citations.length, 'citation')}
            </Label>
          </View>
        )}
      </WrapRow>
    </View>
  );
}
