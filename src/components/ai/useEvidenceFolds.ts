import { useState } from 'react';
import type { PlacedClaim } from '../../evidence/results/claimsInView';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { RunKind } from '../../types/run';

/** Evidence may fold away only under wording that was checked against it. */
function startsUnfolded(kind: RunKind, { claim, index }: PlacedClaim): boolean {
  return (
    kind === 'answer' ||
    claim.wording === 'unchecked' ||
    (kind === 'summary' && index === 0)
  );
}

/** Which of a result's claims show their evidence. */
export function useEvidenceFolds(kind: RunKind, cited: PlacedClaim[]) {
  const showAll = useSettings()?.showAllEvidence;
  const changeSettings = useChangeSettings();
  const [tapped, setTapped] = useState<Partial<Record<number, boolean>>>({});

  const isUnfolded = (placed: PlacedClaim) =>
    tapped[placed.index] ?? (showAll || startsUnfolded(kind, placed));

  return {
    isUnfolded,
    allUnfolded: cited.every(isUnfolded),
    set: (index: number, unfolded: boolean) =>
      setTapped(old => ({ ...old, [index]: unfolded })),
    setAll(unfolded: boolean) {
      setTapped(
        Object.fromEntries(cited.map(({ index }) => [index, unfolded])),
      );
      changeSettings({ showAllEvidence: unfolded });
    },
  };
}
