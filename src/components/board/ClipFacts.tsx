import { Fragment } from 'react';
import type { Clip } from '../../types/clip';
import { placeLabel } from '../../evidence/display/labels';
import { Card, Divider } from '../common/Card';
import { formatMoment } from '../common/format';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';

interface Props {
  clip: Clip;
  currentHash?: string;
}

export function ClipFacts({ clip, currentHash }: Props) {
  const facts = Object.entries({
    Source: clip.documentTitle,
    Range: placeLabel({ ...clip, page: null }),
    Page: clip.page,
    'Stored hash': clip.sourceHash,
    'Current hash': currentHash ?? 'No source to compare',
    'Last verified': clip.lastVerifiedAt
      ? formatMoment(clip.lastVerifiedAt)
      : 'Never',
  }).filter(([, value]) => value !== null);
  return (
    <Card className="px-4">
      {facts.map(([name, value], index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <WrapRow accessible testID={name} className="justify-between py-3">
            <Label variant="secondary" tone="inkSecondary">
              {name}
            </Label>
            <Label selectable variant="field">
              {value}
            </Label>
          </WrapRow>
        </Fragment>
      ))}
    </Card>
  );
}
