import { readFragment } from '../../../document/snippets';
import { fitsOnBoard } from '../../../evidence/clips/capacity';
import { readQuote, wordsToKeep } from '../../../evidence/clips/quoteAsRead';
import type { SourceText } from '../../../types/document';
import { createPause } from '../../pacing';
import { CLIPS_FILE, SPARE_CLIPS_FILE, textFile } from '../../storage/paths';
import type { Store } from '../../storage/store';
import {
  clipsRecord,
  kindOfSlice,
  type Details,
  type StoredClip,
} from './records';

async function readSource(
  store: Store,
  { info: { id, kind }, pageStarts }: Details,
): Promise<SourceText | null> {
  const { value } = await store.readText(textFile(id));
  return value && { kind, text: value.text, pageStarts, printMarks: null };
}

function wordsOf(
  clip: StoredClip,
  details?: Details,
  source?: SourceText | null,
) {
  const isInPlace =
    clip.sourceHash === details?.info.textHash &&
    source?.text.slice(clip.start, clip.end) === clip.quote;
  const words = isInPlace
    ? readQuote(source, clip)
    : readFragment(kindOfSlice(clip, details?.info), {
        before: '',
        excerpt: clip.quote,
        after: '',
      }).words;
  return wordsToKeep(clip.quote, words);
}

/** Adds how each quote reads, and the title that its document now has, to as many as the board has room for. */
async function withWordsAndTitles(
  store: Store,
  clips: StoredClip[],
  documents: Map<string, Details>,
): Promise<StoredClip[]> {
  const pause = createPause();
  const grown = [...clips];
  for (const id of new Set(clips.map(clip => clip.documentId))) {
    const details = documents.get(id);
    const source = details && (await readSource(store, details));
    for (const [at, clip] of clips.entries()) {
      if (clip.documentId === id) {
        grown[at] = {
          ...clip,
          documentTitle: details?.info.title ?? clip.documentTitle,
          words: wordsOf(clip, details, source),
        };
        await pause();
      }
    }
  }
  for (let count = clips.length; count > 0; count = Math.floor(count / 2)) {
    const partly = [...grown.slice(0, count), ...clips.slice(count)];
    if (fitsOnBoard(partly)) {
      return partly;
    }
    await pause();
  }
  return clips;
}

/**
 * In format 1 the spare was the save before, so it can hold a deleted clip, and
 * lack the last verification. Null if there is nothing of format 1 to migrate.
 */
export async function migratedClips(
  store: Store,
  documents: Map<string, Details>,
): Promise<{ paths: string[]; clips: StoredClip[] } | null> {
  const main = (await store.readRecord(CLIPS_FILE, clipsRecord)).value;
  if (main?.version === 1) {
    return {
      paths: [CLIPS_FILE, SPARE_CLIPS_FILE],
      clips: await withWordsAndTitles(store, main.clips, documents),
    };
  }
  const spare = (await store.readRecord(SPARE_CLIPS_FILE, clipsRecord)).value;
  if (spare?.version !== 1) {
    return null;
  }
  const unchecked = spare.clips.map(clip => ({ ...clip, status: 'unchecked' }));
  return {
    paths: [SPARE_CLIPS_FILE],
    clips:
      main?.clips ?? (await withWordsAndTitles(store, unchecked, documents)),
  };
}
