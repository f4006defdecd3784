import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { coverageLabel } from '../../evidence/display/labels';
import {
  coverageCells,
  type CoverageCell,
} from '../../evidence/results/coverageCells';
import type { TextRange } from '../../types/document';
import type { Coverage } from '../../types/run';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';

/** A cell of several passages fills only as far as they were read. */
const Cell = memo(({ read, cited }: CoverageCell) => (
  <View
    className={`h-2 flex-1 items-center justify-end rounded-[2px] ${read >= 1 ? 'bg-accent' : 'bg-line'}`}
  >
    {read > 0 && read < 1 && (
      <View
        className="min-h-0.5 w-full rounded-b-[2px] bg-accent"
        style={{ height: `${100 * read}%` }}
      />
    )}
    {cited && (
      <View className="absolute -top-[9px] h-1.5 w-1.5 rounded-full bg-highlight-line" />
    )}
  </View>
));

interface Props {
  coverage: Coverage;
  citations: TextRange[];
  /** A control at the end of the line that says how much was read. */
  children?: ReactNode;
}

export function CoverageStrip({ coverage, citations, children }: Props) {
  return (
    <View>
      <View aria-hidden className="mt-1.5 flex-row gap-0.5">
        {coverageCells(coverage, citations).map((cell, index) => (
          <Cell key={index} {...cell} />
        ))}
      </View>
      <WrapRow className="-mb-0.5 -mt-1 min-h-touch justify-between">
        <Label variant="detail" className="py-3">
          {coverageLabel(coverage)}
        </Label>
        {children}
      </WrapRow>
    </View>
  );
}
