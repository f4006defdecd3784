import { useState } from 'react';
import {
  isSameTopic,
  topicsOf,
  visibleClips,
} from '../evidence/clips/boardFilter';
import type { Clip } from '../types/clip';

export type FilteredBoard = ReturnType<typeof useBoardFilter>;

export function useBoardFilter(clips: Clip[] = []) {
  const [query, setQuery] = useState('');
  const [chosenTopic, setTopic] = useState<string | null>(null);
  const topics = topicsOf(clips);
  const topic =
    topics.find(name => isSameTopic(name, chosenTopic ?? '')) ?? null;

  // A topic is gone with its last clip, and using it again must not bring the filter back.
  if (topic === null && chosenTopic !== null) {
    setTopic(null);
  }

  return {
    query,
    setQuery,
    topics,
    topic,
    setTopic,
    visible: visibleClips(clips, { query, topic }),
  };
}
