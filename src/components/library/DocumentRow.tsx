import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { shownText } from '../../document/snippets';
import { counted } from '../../constants/messages/numbers';
import type { LibraryMatch } from '../../hooks/useLibrarySearch';
import type { TextRange } from '../../types/document';
import { Card } from '../common/Card';
import { DOCUMENT_KINDS } from '../common/documentKinds';
import { formatDay, formatFileSize, spoken } from '../common/format';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Label } from '../common/Label';
import { MarkedText } from '../common/MarkedText';
import { Tag } from '../common/Tag';
import { WrapRow } from '../common/WrapRow';
import type { RowAction } from './DocumentActions';
import { SwipeToDelete } from './SwipeToDelete';

interface Props extends LibraryMatch {
  onOpen(documentId: string, hit?: TextRange): void;
  onAction(action: RowAction): void;
}

const ACTIONS = [{ name: 'activate' }, { name: 'delete', label: 'Delete' }];

// Gesture-handler's Pressable is used here because React Native's swallows the swipe.
export const DocumentRow = memo(({ entry, hit, onOpen, onAction }: Props) => {
  const kind = DOCUMENT_KINDS[entry.kind];
  const facts = [
    formatDay(entry.importedAt),
    formatFileSize(entry.byteSize),
    ...(entry.pageCount ? [counted(entry.pageCount, 'page')] : []),
  ].join(' · ');
  const open = () => onOpen(entry.id, hit);
  const remove = () => onAction({ entry, step: 'delete' });
  return (
    <SwipeToDelete itemId={entry.id} onDelete={remove}>
      <Card className="flex-row items-center pr-1">
        <Pressable
          accessibilityRole="button"
          testID="document"
          accessibilityLabel={spoken(
            entry.title,
            kind.badge,
            entry.isSample && 'Sample',
            facts,
            hit ? shownText(hit) : entry.lead,
          )}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? remove() : open()
          }
          onPress={open}
          onLongPress={remove}
          style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        >
          <View className="flex-row items-center gap-3 py-3 pl-3">
            <IconTile icon={kind.icon} />
            <View className="flex-1 gap-1">
              <Label variant="strong" numberOfLines={4}>
                {entry.title}
              </Label>
              <WrapRow className="gap-y-1">
                <Tag>{kind.badge}</Tag>
                {entry.isSample && <Tag>Sample</Tag>}
                <Label variant="caption" tone="inkSecondary">
                  {facts}
                </Label>
              </WrapRow>
              {hit && <MarkedText snippet={hit} />}
              {!hit && entry.lead !== null && (
                <Label
                  variant="secondary"
                  tone="inkSecondary"
                  numberOfLines={2}
                >
                  {entry.lead}
                </Label>
              )}
            </View>
          </View>
        </Pressable>
        <IconButton
          label={`More for ${entry.title}`}
          icon="ellipsis-horizontal"
          tone="inkSecondary"
          size={20}
          onPress={() => onAction({ entry, step: 'menu' })}
        />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1 },
  pressed: { opacity: 0.6 },
});
