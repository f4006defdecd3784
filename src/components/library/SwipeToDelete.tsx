import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../common/Icon';
import { Label } from '../common/Label';

interface Props {
  itemId: string;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [openFor, setOpenFor] = useState<string | null>(null);

  // The list reuses a row for another document, which must not arrive swiped open.
  useEffect(() => {
    if (openFor !== null && openFor !== itemId) {
      swipeable.current?.reset();
      setOpenFor(null);
    }
  }, [itemId, openFor]);

  // The button exists only while it shows: its gestures would slow every row.
  const deleteButton = () => (
    <View className="min-w-24 flex-row justify-end pl-2">
      {openFor !== null && (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Delete"
          onPress={() => {
            swipeable.current?.close();
            onDelete();
          }}
        >
          <View className="grow items-center justify-center gap-1 rounded-card bg-danger min-w-[88px] px-1">
            <Icon name="trash" tone="onAccent" />
            <Label variant="badge" tone="onAccent">
              Delete
            </Label>
          </View>
        </Pressable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.unclipped}
      onSwipeableOpenStartDrag={() => setOpenFor(itemId)}
      onSwipeableClose={() => setOpenFor(null)}
      renderRightActions={deleteButton}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ unclipped: { overflow: 'visible' } });
