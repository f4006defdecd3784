import { useState } from 'react';
import { topicsOf, visibleClips } from '../evidence/clips/boardFilter';
import type { Clip } from '../types/clip';

export type FilteredBoard = ReturnType<typeof useBoardFilter>;

export function useBoardFilter(clips: Clip[] = []) {
  const [query, setQuery] = useState('');
  const [chosenTopic, setTopic] = useState<string | null>(null);
  const topics = topicsOf(clips);
  // A topic is gone once its last clip is edited or deleted.
  const topic = topics.find(name => name === chosenTopic) ?? null;
  return {
    query,
    setQuery,
    topics,
    topic,
    setTopic,
    visible: visibleClips(clips, { query, topic }),
  };
}
