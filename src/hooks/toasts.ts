import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '../constants/messages/general';

function show(
  type: 'success' | 'error',
  message: string,
  visibilityTime: number,
) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastDone = (message: string) => show('success', message, 2000);

export const toastError = (error: unknown) =>
  show('error', messageOf(error), 8000);
