import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CappedText } from './Label';
import { useScrollProps } from './useScrollProps';

/** Room under a focused field for its message and a button. */
const KEYBOARD_CLEARANCE = 112;

export function Screen({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  // A browser would let the Tab key reach a covered screen.
  const covered = useIsFocused() ? '' : 'web:invisible';
  return (
    <View
      className={`flex-1 bg-ground ${covered}`}
      style={{ paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** Full width on a phone, and a readable width on a tablet. */
export function Column({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`w-full max-w-column self-center ${className}`}
      {...props}
    />
  );
}

export function HomeBarSpace() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

interface ScrollColumnProps {
  /** A new value brings the top into view. */
  topWhenChanged?: string;
  children: ReactNode;
}

export function ScrollColumn({ topWhenChanged, children }: ScrollColumnProps) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topWhenChanged]);

  return (
    <KeyboardAwareScrollView
      {...useScrollProps()}
      ref={scroller}
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={styles.content}
    >
      <Column className="grow gap-3 p-4">{children}</Column>
      <HomeBarSpace />
    </KeyboardAwareScrollView>
  );
}

/** Stays under a screen's scrolling content. */
export function BottomBar({ children }: { children: ReactNode }) {
  return (
    <View className="border-t border-line bg-card">
      <Column>
        <CappedText>{children}</CappedText>
      </Column>
      <HomeBarSpace />
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
