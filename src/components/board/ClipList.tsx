import { counted } from '../../constants/messages/numbers';
import type { FilteredBoard } from '../../hooks/useBoardFilter';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { Chips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { SectionTitle } from '../common/SectionTitle';
import { StorageProblems } from '../common/StorageProblems';
import { ClipCard } from './ClipCard';
import { HashCaption } from './HashCaption';

interface Props {
  board: FilteredBoard;
  onOpen(clipId: string): void;
}

export function ClipList({ board, onOpen }: Props) {
  const { query, setQuery, topics, topic, setTopic, visible } = board;
  const showAll = () => {
    setQuery('');
    setTopic(null);
  };
  return (
    <>
      <Column className="gap-1 px-4 pt-3">
        <SearchField label="Search clips" value={query} onChange={setQuery} />
        {topics.length > 0 && (
          <Chips
            oneRow
            label="Topic filter"
            options={[
              { value: null, label: 'All' },
              ...topics.map(value => ({ value, label: value })),
            ]}
            chosen={topic}
            onChoose={setTopic}
          />
        )}
      </Column>
      <CardList
        items={visible}
        keyOf={clip => clip.id}
        topWhenChanged={`${topic} ${query}`}
        header={
          <>
            <StorageProblems />
            {visible.length > 0 && (
              <SectionTitle>{counted(visible.length, 'clip')}</SectionTitle>
            )}
          </>
        }
        footer={
          visible.length > 0 ? (
            <HashCaption />
          ) : (
            <EmptyState
              icon="search"
              title="No matches"
              message="No quote, topic or note here holds those words."
            >
              <Button
                label="Show all clips"
                variant="tinted"
                onPress={showAll}
              />
            </EmptyState>
          )
        }
      >
        {clip => <ClipCard clip={clip} onPress={() => onOpen(clip.id)} />}
      </CardList>
    </>
  );
}
