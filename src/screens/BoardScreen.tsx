import { ClipList } from '../components/board/ClipList';
import { DamagedBoard } from '../components/board/DamagedBoard';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { IconButton } from '../components/common/IconButton';
import { Loaded } from '../components/common/Loaded';
import { Screen, ScrollColumn } from '../components/common/Screen';
import { StorageProblems } from '../components/common/StorageProblems';
import { BOARD_EMPTY } from '../constants/messages/clips';
import { useBoardFilter } from '../hooks/useBoardFilter';
import { useClips, useShareEvidenceSheet } from '../hooks/useClips';
import { isDamage } from '../services/storage/problems';
import type { ScreenProps } from '../types/navigation';

export function BoardScreen({ navigation }: ScreenProps<'Board'>) {
  const stored = useClips();
  const board = useBoardFilter(stored.data);
  const shareSheet = useShareEvidenceSheet();
  return (
    <Screen>
      <Header
        title="Evidence Board"
        action={
          <IconButton
            label="Share"
            icon="share-outline"
            tone="accent"
            disabled={board.visible.length === 0 || shareSheet.isPending}
            onPress={() => shareSheet.mutate(board.visible)}
          />
        }
      />
      {isDamage(stored.error) ? (
        <DamagedBoard error={stored.error} />
      ) : (
        <Loaded query={stored} subject="the Evidence Board">
          {clips =>
            clips.length > 0 ? (
              <ClipList
                board={board}
                onOpen={clipId => navigation.navigate('ClipDetail', { clipId })}
              />
            ) : (
              <ScrollColumn>
                <StorageProblems />
                <EmptyState
                  icon="bookmark"
                  title="Keep exact quotes"
                  message={BOARD_EMPTY}
                >
                  <Button
                    label="Go to Library"
                    variant="tinted"
                    onPress={navigation.goBack}
                  />
                </EmptyState>
              </ScrollColumn>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
