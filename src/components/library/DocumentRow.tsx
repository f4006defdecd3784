import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { matchPreview } from '../../evidence/display/matchPreview';
import type { LibraryMatch } from '../../hooks/useLibrarySearch';
import type { LibraryEntry, TextRange } from '../../types/document';
import { Card } from '../common/Card';
import { DOCUMENT_KINDS } from '../common/documentKinds';
import { formatDay, formatFileSize, spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Label } from '../common/Label';
import { MarkedText, shownText } from '../common/MarkedText';
import { Tag } from '../common/Tag';
import { WrapRow } from '../common/WrapRow';
import { SwipeToDelete } from './SwipeToDelete';

interface Props extends LibraryMatch {
  onOpen(documentId: string, hit?: TextRange): void;
  onDelete(entry: LibraryEntry): void;
}

const ACTIONS = [{ name: 'activate' }, { name: 'delete', label: 'Delete' }];

// Gesture-handler's Pressable is used here because React Native's swallows the swipe.
export const DocumentRow = memo(({ entry, hit, onOpen, onDelete }: Props) => {
  const kind = DOCUMENT_KINDS[entry.kind];
  const facts = `${formatDay(entry.importedAt)} · ${formatFileSize(entry.byteSize)}`;
  const preview = hit && matchPreview(hit);
  const open = () => onOpen(entry.id, hit);
  const remove = () => onDelete(entry);
  return (
    <SwipeToDelete itemId={entry.id} onDelete={remove}>
      <Pressable
        accessibilityRole="button"
        testID="document"
        accessibilityLabel={spoken(
          entry.title,
          kind.badge,
          entry.isSample && 'Sample',
          facts,
          preview ? shownText(preview) : entry.lead,
        )}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? remove() : open()
        }
        onPress={open}
        onLongPress={remove}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Card className="flex-row items-center gap-3 p-3">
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
            {preview && <MarkedText snippet={preview} />}
            {!hit && entry.lead !== null && (
              <Label variant="secondary" tone="inkSecondary" numberOfLines={2}>
                {entry.lead}
              </Label>
            )}
          </View>
          <Icon name="chevron-forward" tone="fieldBorder" size={18} />
        </Card>
      </Pressable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
