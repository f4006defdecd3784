import { useMemo } from 'react';
import {
  NO_EXACT_MATCH,
  USE_DOCUMENT_WORDING,
} from '../../constants/messages/clips';
import { documentWording } from '../../evidence/clips/documentWording';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface Props {
  text: string;
  passage: string;
  onUseWording(wording: string): void;
}

export function NoMatchNotice({ text, passage, onUseWording }: Props) {
  const wording = useMemo(
    () => documentWording(text, passage),
    [text, passage],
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
