import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { resultNoun } from '../../constants/messages/results';
import { endingLabel } from '../../evidence/display/labels';
import { claimsInView } from '../../evidence/results/claimsInView';
import { leadOf } from '../../evidence/results/lead';
import {
  hasMoreToRead,
  type ShownRun,
} from '../../evidence/results/selectResult';
import { toastDone } from '../../hooks/toasts';
import type { Result } from '../../hooks/useResult';
import { useSetLeftOut } from '../../hooks/useRuns';
import { useVisit } from '../../hooks/useVisit';
import type { SourceDocument, TextRange } from '../../types/document';
import type { VisitedRange } from '../../types/navigation';
import type { Claim } from '../../types/run';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CitedClaim, ClaimToCome } from './CitedClaim';
import { ContextUsed } from './ContextUsed';
import { CoverageStrip } from './CoverageStrip';
import { LeftOutClaims } from './LeftOutClaims';
import { UnverifiedClaim } from './UnverifiedClaim';
import { useEvidenceFolds } from './useEvidenceFolds';
import { useSpokenArrivals } from './useSpokenArrivals';

/** A claim in the document's words is not repeated beside its own highlight. */
function visitedRanges({ text, wording, citations }: Claim): VisitedRange[] {
  const claim = wording === 'document' ? undefined : text;
  return citations.map(({ start, end }) => ({ start, end, claim }));
}

interface Props {
  source: SourceDocument;
  run: ShownRun;
  result: Result;
  onClip(words: TextRange): void;
}

/** A result of any kind. It is laid out the same while it arrives, so nothing moves at its end. */
export function ResultView({ source, run, result, onClip }: Props) {
  const { id: runId, kind, contextRanges } = run;
  const { cited, unverified, leftOut, citations } = claimsInView(run.items);
  const arriving = run.status === 'pending';
  const current = run.sourceHash === source.textHash;
  const lead = leadOf(run);
  const ending = endingLabel(run);
  const from = resultNoun(kind);
  const folds = useEvidenceFolds(kind, cited);
  const visit = useVisit(source.id);
  const setLeftOut = useSetLeftOut(source.id);
  useSpokenArrivals(run);

  // These keep their identity, so that a new claim redraws none of the others.
  const fold = useLatestCallback(folds.set);
  const openCitation = useLatestCallback((number: number) => {
    const ranges = cited.flatMap(({ claim }) => visitedRanges(claim));
    visit({ ranges, index: number - 1, noun: 'Citation', from });
  });
  const putBack = (index: number) =>
    setLeftOut({ runId, index, leftOut: false });
  const leaveOut = useLatestCallback((index: number) => {
    const undo = { label: 'Undo', onPress: () => putBack(index) };
    setLeftOut(
      { runId, index, leftOut: true },
      { onSuccess: () => toastDone('Claim left out', undo) },
    );
  });

  return (
    <View>
      <CoverageStrip coverage={run} citations={citations}>
        {kind !== 'answer' && (cited.length > 0 || arriving) && (
          // Unseen until the end, but holding its room for large text.
          <View aria-hidden={arriving} className={arriving ? 'opacity-0' : ''}>
            <Button
              label={
                folds.allUnfolded ? 'Hide all evidence' : 'Show all evidence'
              }
              variant="link"
              disabled={arriving}
              onPress={() => folds.setAll(!folds.allUnfolded)}
            />
          </View>
        )}
      </CoverageStrip>
      <View className="gap-2">
        {(cited.length > 0 || arriving) && (
          <Card role={arriving ? 'log' : undefined} className="py-1.5">
            {cited.map(placed => {
              const unfolded = folds.isUnfolded(placed);
              return (
                <CitedClaim
                  key={placed.index}
                  {...placed}
                  lead={placed.claim === lead}
                  unfolded={unfolded}
                  onFold={fold}
                  onOpen={current ? openCitation : undefined}
                  onClip={current ? onClip : undefined}
                  onLeaveOut={unfolded && !arriving ? leaveOut : undefined}
                />
              );
            })}
            {arriving && <ClaimToCome />}
          </Card>
        )}
        {unverified.map(({ claim, index }) => (
          <UnverifiedClaim
            key={index}
            claim={claim}
            onLeaveOut={arriving ? undefined : () => leaveOut(index)}
          />
        ))}
        {ending !== '' && (
          <View className="items-start">
            <Badge tint="unchecked" icon="information-circle" label={ending} />
          </View>
        )}
      </View>
      {!arriving && <LeftOutClaims claims={leftOut} onPutBack={putBack} />}
      {!arriving && contextRanges.length > 0 && (
        <ContextUsed
          ranges={contextRanges}
          source={current ? source : null}
          onOpen={(ranges, index) =>
            visit({ ranges, index, noun: 'Passage', from })
          }
        >
          {current && hasMoreToRead(run) && (
            <Button
              label="Read more"
              variant="link"
              disabled={!result.canStart}
              onPress={() => result.start({ continuesRunId: runId })}
            />
          )}
        </ContextUsed>
      )}
    </View>
  );
}
