import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { claimLabel, pageLabel } from '../../evidence/display/labels';
import {
  quotedRanges,
  type NumberedClaim,
} from '../../evidence/results/claimsInView';
import type { Claim } from '../../types/run';
import { CitationNumber } from '../common/CitationNumber';
import { spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { Label } from '../common/Label';
import { Mark } from '../common/MarkedText';
import { Touchable } from '../common/Touchable';
import { ClaimEvidence, type EvidenceActions } from './ClaimEvidence';
import { SourceLink } from './SourceLink';
import { spokenClaim } from './useSpokenArrivals';

interface ChipProps extends Pick<EvidenceActions, 'onOpen'> {
  number: number;
  page: number | null;
}

function CitationChip({ number, page, onOpen }: ChipProps) {
  const place = page !== null && pageLabel(page);
  return (
    <SourceLink
      testID="citation"
      label={spoken(`Citation ${number}`, place)}
      onOpen={onOpen && (() => onOpen(number))}
      className="min-h-touch min-w-touch items-center pt-1"
    >
      <CitationNumber>{number}</CitationNumber>
      {place && (
        <Label variant="detail" tone={onOpen ? 'accent' : 'inkSecondary'}>
          {place}
        </Label>
      )}
    </SourceLink>
  );
}

/** The document's own sentences. Unfolding marks the quoted words in place. */
function OwnWords({ claim, marked }: { claim: Claim; marked: boolean }) {
  const { text } = claim;
  const marks = marked ? quotedRanges(claim) : [];
  return (
    <Label variant="quote">
      {marks.map(({ start, end }, i) => (
        <Fragment key={start}>
          {text.slice(marks[i - 1]?.end, start)}
          <Mark testID="excerpt">{text.slice(start, end)}</Mark>
        </Fragment>
      ))}
      {text.slice(marks.at(-1)?.end)}
    </Label>
  );
}

interface Props extends NumberedClaim, EvidenceActions {
  lead: boolean;
  unfolded: boolean;
  onFold(index: number, unfolded: boolean): void;
}

export const CitedClaim = memo(
  ({ lead, unfolded, onFold, ...evidence }: Props) => {
    const { claim, index, firstNumber, onOpen } = evidence;
    const label = claimLabel(claim);
    return (
      <View testID="claim">
        {/* Reversed, so that a claim is read out before its citations. */}
        <View className="flex-row-reverse items-start gap-1 pl-1.5">
          <Touchable
            label={spokenClaim(claim)}
            aria-expanded={unfolded}
            accessibilityHint={`${unfolded ? 'Hides' : 'Shows'} its evidence`}
            onPress={() => onFold(index, !unfolded)}
            className="flex-1 flex-row items-start gap-0.5 self-stretch py-1.5 pr-2"
          >
            <View className="flex-1">
              {claim.term !== null && (
                <Label variant="strong">{claim.term}</Label>
              )}
              {label !== '' && (
                <Label variant="caption" tone="inkSecondary" className="py-0.5">
                  {label}
                </Label>
              )}
              {claim.wording === 'document' ? (
                <OwnWords claim={claim} marked={unfolded} />
              ) : (
                <Label variant={lead ? 'claimLead' : 'body'}>
                  {claim.text}
                </Label>
              )}
            </View>
            <View className="pt-0.5">
              <Icon
                name={unfolded ? 'chevron-up' : 'chevron-down'}
                tone="inkSecondary"
                size={16}
              />
            </View>
          </Touchable>
          <View className="pb-0.5">
            {claim.citations.map(({ page }, i) => (
              <CitationChip
                key={i}
                number={firstNumber + i}
                page={page}
                onOpen={onOpen}
              />
            ))}
          </View>
        </View>
        {unfolded && <ClaimEvidence {...evidence} />}
      </View>
    );
  },
);

/** Holds the place of the claim that is being written. */
export const ClaimToCome = memo(() => (
  <View aria-hidden className="gap-2 py-3 pl-[54px] pr-8">
    <View className="h-3 rounded-full bg-well" />
    <View className="h-3 w-3/5 rounded-full bg-well" />
  </View>
));
