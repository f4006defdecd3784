import { View } from 'react-native';
import { QUOTE_FOUND } from '../../constants/messages/results';
import { placeLabel } from '../../evidence/display/labels';
import { reflowSnippet } from '../../evidence/display/reflow';
import type { Citation, Claim } from '../../types/run';
import { Badge } from '../common/Badge';
import { CitationNumber } from '../common/CitationNumber';
import { spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Label } from '../common/Label';
import { MarkedText, shownText } from '../common/MarkedText';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';

/** The citations of one result, numbered in the order shown. */
export interface CitationLinks {
  all: Citation[];
  /** False once the text that they point into has been replaced. */
  live: boolean;
  open(citation: Citation): void;
  clip(citation: Citation): void;
}

function Evidence({
  citation,
  links,
}: {
  citation: Citation;
  links: CitationLinks;
}) {
  const number = links.all.indexOf(citation) + 1;
  const place = placeLabel(citation);
  const sentence = reflowSnippet(citation);
  const content = (
    <>
      <MarkedText snippet={sentence} markTestID="excerpt" />
      <WrapRow className="justify-between gap-y-1.5">
        <View className="max-w-full flex-row items-center gap-1.5 rounded-card bg-accent-tint py-0.5 pl-0.5 pr-2">
          <CitationNumber>{number}</CitationNumber>
          <Label variant="badge" tone="accent" className="shrink">
            {place}
          </Label>
          {links.live && (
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
    </>
  );
  return links.live ? (
    <Touchable
      testID="citation"
      label={spoken(shownText(sentence), String(number), place, QUOTE_FOUND)}
      accessibilityHint="Opens the document at these words"
      onPress={() => links.open(citation)}
      className="gap-2"
    >
      {content}
    </Touchable>
  ) : (
    <View className="gap-2">{content}</View>
  );
}

interface Props {
  claim: Claim;
  links: CitationLinks;
  lead?: boolean;
}

export function CitedClaim({ claim, links, lead }: Props) {
  return (
    <View testID="claim" className="gap-1.5 py-4">
      <View className="flex-row items-start">
        <Label variant={lead ? 'lead' : 'strong'} className="flex-1">
          {claim.text}
        </Label>
        {links.live &&
          claim.citations.map(citation => (
            <IconButton
              key={citation.start}
              label={`Clip citation ${links.all.indexOf(citation) + 1}`}
              icon="bookmark-outline"
              tone="accent"
              size={18}
              onPress={() => links.clip(citation)}
              className="-mb-1.5 -mr-3 -mt-3"
            />
          ))}
      </View>
      {claim.citations.map(citation => (
        <Evidence key={citation.start} citation={citation} links={links} />
      ))}
    </View>
  );
}
