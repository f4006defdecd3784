import { Fragment } from 'react';
import { leadOf } from '../../evidence/runs/lead';
import type { AiRun } from '../../types/run';
import { Card, Divider } from '../common/Card';
import { CitedClaim, type CitationLinks } from './CitedClaim';
import { UnverifiedClaim } from './UnverifiedClaim';

export function RunClaims({
  run,
  links,
}: {
  run: AiRun;
  links: CitationLinks;
}) {
  const lead = leadOf(run);
  const cited = run.items.filter(claim => claim.supported && claim !== lead);
  const unverified = run.items.filter(claim => !claim.supported);
  return (
    <>
      {lead && (
        <Card className="px-4">
          <CitedClaim lead claim={lead} links={links} />
        </Card>
      )}
      {cited.length > 0 && (
        <Card className="px-4">
          {cited.map((claim, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <CitedClaim claim={claim} links={links} />
            </Fragment>
          ))}
        </Card>
      )}
      {unverified.map((claim, index) => (
        <UnverifiedClaim key={index} claim={claim} />
      ))}
    </>
  );
}
