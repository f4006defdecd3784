import {
  placesMessage,
  sameWordsMessage,
} from '../../constants/messages/clips';
import type { Verification } from '../../types/clip';
import { Notice } from '../common/Notice';
import { STATUS_ICONS } from './StatusBadge';

function wordsFor(verification: Verification): string[] {
  switch (verification.status) {
    case 'verified':
      return ['The quote is at its range, in the same version of the text.'];
    case 'changed':
      return [
        'The text has changed since this clip was saved.',
        placesMessage(verification.places),
        ...(verification.places === 0 && verification.ranges.length > 0
          ? [sameWordsMessage(verification.ranges.length)]
          : []),
      ];
    case 'unavailable':
      return [
        'The source document is no longer on this device.',
        'The clip is kept, and finds its source again if you import the same file.',
      ];
  }
}

export function Verdict({ verification }: { verification: Verification }) {
  const { status } = verification;
  const [title, ...details] = wordsFor(verification);
  return (
    <Notice
      tint={status}
      icon={STATUS_ICONS[status]}
      title={title}
      details={details}
    />
  );
}
