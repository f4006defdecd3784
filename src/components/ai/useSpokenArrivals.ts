import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { counted } from '../../constants/messages/numbers';
import { RUN_KIND_LABELS } from '../../constants/messages/results';
import {
  claimLabel,
  coverageLabel,
  endingLabel,
} from '../../evidence/display/labels';
import { claimsInView } from '../../evidence/results/claimsInView';
import type { ShownRun } from '../../evidence/results/selectResult';
import { announce } from '../../hooks/useAnnouncement';
import type { Claim } from '../../types/run';
import { spoken } from '../common/format';

export const spokenClaim = (claim: Claim) =>
  spoken(claim.term, claimLabel(claim), claim.text);

/** Speaks each claim that arrives while the user watches, and then the run's end. */
export function useSpokenArrivals(run: ShownRun) {
  const navigation = useNavigation();
  const last = useRef(run);

  useEffect(() => {
    const before = last.current;
    last.current = run;
    if (before.status !== 'pending' || !navigation.isFocused()) {
      return;
    }
    const heard = new Set(before.items.map(spokenClaim));
    run.items
      .filter(claim => !claim.leftOut)
      .map(spokenClaim)
      .filter(words => !heard.has(words))
      .forEach(announce);
    const { citations } = claimsInView(run.items);
    // A failure and a result with nothing cited have notices that speak for them.
    if (run.status === 'done' && citations.length > 0) {
      announce(
        spoken(
          `${RUN_KIND_LABELS[run.kind]} ready`,
          endingLabel(run),
          counted(citations.length, 'citation'),
          coverageLabel(run),
        ),
      );
    }
  }, [run, navigation]);
}
