import { useMemo } from 'react';
import {
  NO_EXACT_MATCH,
  USE_DOCUMENT_WORDING,
} from '../../constants/messages/clips';
import { documentWording } from '../../evidence/clips/documentWording';
import { useRested } from '../../hooks/useRested';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const TYPING_REST_MS = 300;

interface Props {
  text: string;
  passage: string;
  onUseWording(wording: string): void;
}

export function NoMatchNotice({ text, passage, onUseWording }: Props) {
  // Too slow for every keystroke in a long text.
  const rested = useRested(passage, TYPING_REST_MS);
  const wording = useMemo(
    () => rested && documentWording(text, rested),
    [text, rested],
  );
  return (
    <Notice tint="changed" icon="warning" title={NO_EXACT_MATCH}>
      {wording !== null && (
        <Button
          label={USE_DOCUMENT_WORDING}
          onPress={() => onUseWording(wording)}
        />
      )}
    </Notice>
  );
}
