import type { BoardFilter, Clip } from '../../types/clip';
import { containsQuery } from '../search/query';

/** By way of capitals, so that "ß" meets "ss" and a final sigma any other. */
const topicKey = (topic: string) =>
  topic.trim().toUpperCase().toLowerCase().normalize();

export const isSameTopic = (a: string, b: string) =>
  a === b || topicKey(a) === topicKey(b);

/** The topics in use, in alphabetical order. Of clips given newest first, the oldest gives the spelling. */
export function topicsOf(clips: Clip[]): string[] {
  const topics = new Map(
    clips.map(({ topic }) => [topicKey(topic), topic.trim()]),
  );
  return [...topics.values()].filter(Boolean).sort(new Intl.Collator().compare);
}

/** Each topic with its clips, and last those that have none. */
export function groupedByTopic(clips: Clip[]): [string, Clip[]][] {
  const keys = clips.map(clip => topicKey(clip.topic));
  return [...topicsOf(clips), ''].flatMap(topic => {
    const key = topicKey(topic);
    const group = clips.filter((_, at) => keys[at] === key);
    return group.length > 0 ? [[topic, group]] : [];
  });
}

export function visibleClips(
  clips: Clip[],
  { query, topic }: BoardFilter,
): Clip[] {
  return clips.filter(
    clip =>
      (topic === null || isSameTopic(clip.topic, topic)) &&
      [clip.topic, clip.quote, clip.words ?? '', clip.note].some(field =>
        containsQuery(field, query),
      ),
  );
}
