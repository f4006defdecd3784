import type { Snippet } from '../../types/document';
import { CONTEXT_LENGTH } from '../text/snippet';
import { CJK } from '../../document/typography';
import { reflowSnippet } from './reflow';

/** What may be only part of a word. Unspaced text is cut where it falls. */
const FRAGMENT = `[^ ${CJK}]{0,20}`;
const OPENING_FRAGMENT = new RegExp(`^(?:${FRAGMENT} )?`);
const CLOSING_FRAGMENT = new RegExp(` ${FRAGMENT}$|$`);

/** A search hit or an occurrence as one line, with an ellipsis where it is cut. For display only. */
export function matchPreview(match: Snippet): Snippet {
  const shown = reflowSnippet(match);
  const [before, excerpt, after] = [
    shown.before,
    shown.excerpt,
    shown.after,
  ].map(part => part.replace(/\s+/g, ' '));
  const cutBefore = match.before.length < match.start;
  // The context is one short where its last character would have been half an emoji.
  const cutAfter = match.after.length >= CONTEXT_LENGTH - 1;
  return {
    ...match,
    before: cutBefore ? before.replace(OPENING_FRAGMENT, '…') : before,
    excerpt,
    after: cutAfter ? after.replace(CLOSING_FRAGMENT, '…') : after,
  };
}
