import { ModelError } from '../../../types/errors';
import { estimateTokens } from '../model/tokens';
import { meaningOfProse } from '../writing/proseReply';
import { languageReminder } from './language';
import type { Pass } from './readInPasses';
import { sentenceList } from './sentenceList';

export const NOTE_REQUEST =
  "Summarize the document in two short sentences. Start with its main finding, decision or outcome, and be specific. Use the document's own words and names. Reply with only the summary.";

/** By the cautious estimate, which is about 55 real tokens of English. */
const LONGEST_NOTE = 78;

/**
 * The model says in its own words what matters. A small one does that far better
 * than it picks sentences. A note steers the choice of sentences and is never shown.
 */
export const TAKING_NOTES: Pass<string> = {
  replyTokens: 55,
  promptFor: sentences =>
    `${sentenceList(sentences)}\n\n${NOTE_REQUEST}${languageReminder(sentences)}`,
  isEnough: soFar => estimateTokens(soFar) >= LONGEST_NOTE,
  read(note) {
    if (meaningOfProse(note, true) === 'declined') {
      throw new ModelError('declined');
    }
    if (note.trim() === '') {
      throw new ModelError('failed');
    }
    return note;
  },
};
