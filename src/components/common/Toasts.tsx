import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { FADE_MS } from '../../constants/scales';
import { shadows } from '../../constants/shadows';
import type { ToastAction } from '../../hooks/toasts';
import { Button } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';

/** Clears the toolbars and the Import button. */
const HEIGHT_ABOVE_BARS = 96;

function message({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  const failed = type === 'error';
  return (
    isVisible && (
      <View
        role={failed ? 'alert' : 'status'}
        className="mx-4 max-w-column flex-row items-center gap-2 rounded-card border border-line bg-raised px-4 py-3"
        style={shadows.floating}
      >
        <Icon
          name={failed ? 'alert-circle' : 'checkmark-circle'}
          tone={failed ? 'danger' : 'verified'}
        />
        <Label variant="field" className="shrink">
          {text1}
        </Label>
        {action && (
          <View className="-my-3 -mr-2 ml-2">
            <Button
              label={action.label}
              variant="plain"
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          </View>
        )}
      </View>
    )
  );
}

export function Toasts() {
  // The library itself clears the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const floor = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  return (
    <Toast
      config={{ success: message, error: message }}
      position="bottom"
      bottomOffset={floor + HEIGHT_ABOVE_BARS}
      avoidKeyboard={false}
      animationConfig={{
        type: 'timing',
        duration: useReducedMotion() ? 0 : FADE_MS,
      }}
    />
  );
}
