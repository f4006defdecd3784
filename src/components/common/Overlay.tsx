import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from './FadeIn';

interface Props {
  title: string;
  onDismiss(): void;
  /** Off where the content keeps clear of the keyboard by itself. */
  avoidKeyboard?: boolean;
  children: ReactNode;
}

/** The scrim behind a dialog or a sheet. */
export function Overlay({
  title,
  onDismiss,
  avoidKeyboard = true,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <FadeIn fill>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
          className="absolute inset-0 bg-scrim opacity-50"
        />
        <KeyboardAvoidingView
          behavior="padding"
          enabled={avoidKeyboard}
          style={styles.frame}
        >
          <View
            onAccessibilityEscape={onDismiss}
            style={[styles.frame, { paddingTop: top }]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </FadeIn>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
});
