import type { BoardFilter, Clip } from '../../types/clip';
import { containsQuery } from '../search/query';

/** The topics in use, in alphabetical order. */
export function topicsOf(clips: Clip[]): string[] {
  const topics = new Set(clips.map(clip => clip.topic).filter(Boolean));
  return [...topics].sort(new Intl.Collator().compare);
}

export function visibleClips(
  clips: Clip[],
  { query, topic }: BoardFilter,
): Clip[] {
  return clips.filter(
    clip =>
      (topic === null || clip.topic === topic) &&
      [clip.topic, clip.quote, clip.note].some(field =>
        containsQuery(field, query),
      ),
  );
}
