import type { ReactNode } from 'react';
import { counted } from '../../constants/messages/numbers';
import { useTextlessPageCount } from '../../hooks/useOutline';
import type { SourceDocument } from '../../types/document';
import { CappedText, Label } from '../common/Label';
import { Mark } from '../common/MarkedText';

function Note({ children }: { children: ReactNode }) {
  return (
    <Label
      variant="caption"
      tone="inkSecondary"
      numberOfLines={4}
      className="bg-well px-4 py-1.5 text-center"
    >
      {children}
    </Label>
  );
}

interface Props {
  source: SourceDocument;
  /** The visited range now holds other words. */
  isRewritten: boolean;
  /** Highlighted characters that the formatted text does not show, such as a link's target. */
  hiddenWords?: string;
}

export function ReaderNotes({ source, isRewritten, hiddenWords }: Props) {
  const textless = useTextlessPageCount(source);
  return (
    <CappedText>
      {textless > 0 && (
        <Note>
          {counted(textless, 'page')} {textless === 1 ? 'has' : 'have'} no
          selectable text
        </Note>
      )}
      {isRewritten && <Note>The quoted words are no longer at this place</Note>}
      {hiddenWords ? (
        <Note>
          In the formatting here: <Mark testID="highlight">{hiddenWords}</Mark>
        </Note>
      ) : null}
    </CappedText>
  );
}
