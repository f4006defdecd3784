import { useLayoutEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from './FadeIn';
import { InOverlay, overlayOpened, TapShield } from './overlays';

interface Props {
  title: string;
  onDismiss(): void;
  /** Off where the content keeps clear of the keyboard by itself. */
  avoidKeyboard?: boolean;
  /** Leaves the screen behind it undimmed. */
  clear?: boolean;
  children: ReactNode;
}

/** The scrim behind a dialog or a sheet. */
export function Overlay({
  title,
  onDismiss,
  avoidKeyboard = true,
  clear = false,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();

  useLayoutEffect(overlayOpened, []);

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
          className={`absolute inset-0 ${clear ? '' : 'bg-scrim opacity-50'}`}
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
            <InOverlay value>{children}</InOverlay>
          </View>
        </KeyboardAvoidingView>
      </FadeIn>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
});
