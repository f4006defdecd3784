import { View } from 'react-native';
import { shownText } from '../../document/snippets';
import { QUOTE_FOUND } from '../../constants/messages/results';
import { placeLabel } from '../../evidence/display/labels';
import type { NumberedClaim } from '../../evidence/results/claimsInView';
import type { TextRange } from '../../types/document';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { CitationNumber } from '../common/CitationNumber';
import { FadeIn } from '../common/FadeIn';
import { spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { Label } from '../common/Label';
import { MarkedText } from '../common/MarkedText';
import { WrapRow } from '../common/WrapRow';
import { LeaveOutButton } from './LeftOutClaims';
import { SourceLink } from './SourceLink';

export interface EvidenceActions {
  /** This and `onClip` are absent once the text has been replaced. */
  onOpen?(citationNumber: number): void;
  onClip?(words: TextRange): void;
  /** Absent until the run is saved. */
  onLeaveOut?(index: number): void;
}

/** What a claim unfolds to: each quote in its sentence, with its place. */
export function ClaimEvidence({
  claim: { citations, wording },
  index,
  firstNumber,
  onOpen,
  onClip,
  onLeaveOut,
}: NumberedClaim & EvidenceActions) {
  const several = citations.length > 1;
  const withSentence = wording !== 'document';
  return (
    <FadeIn>
      <View className="gap-1.5 px-3 pt-1">
        {citations.map((citation, i) => (
          <SourceLink
            key={i}
            label={spoken(
              withSentence && shownText(citation),
              several && String(firstNumber + i),
              placeLabel(citation),
              QUOTE_FOUND,
            )}
            onOpen={onOpen && (() => onOpen(firstNumber + i))}
            className="justify-center gap-1.5 rounded-preview bg-ground p-3"
          >
            {withSentence && (
              <MarkedText snippet={citation} markTestID="excerpt" />
            )}
            <WrapRow className="justify-between gap-y-1">
              <View className="max-w-full flex-row items-center gap-1">
                {several && <CitationNumber>{firstNumber + i}</CitationNumber>}
                <Label
                  variant="badge"
                  tone={onOpen ? 'accent' : 'inkSecondary'}
                  className="shrink"
                >
                  {placeLabel(citation)}
                </Label>
                {onOpen && (
                  <Icon name="chevron-forward" tone="accent" size={12} />
                )}
              </View>
              <Badge
                bare
                tint="verified"
                icon="checkmark-circle"
                label={QUOTE_FOUND}
              />
            </WrapRow>
          </SourceLink>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-6 px-6">
        {onClip &&
          citations.map((citation, i) => (
            <Button
              key={i}
              label={several ? `Clip ${firstNumber + i}` : 'Clip'}
              icon="bookmark-outline"
              variant="link"
              onPress={() => onClip(citation)}
            />
          ))}
        <LeaveOutButton onPress={onLeaveOut && (() => onLeaveOut(index))} />
      </View>
    </FadeIn>
  );
}
