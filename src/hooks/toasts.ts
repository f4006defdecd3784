import Toast from 'react-native-toast-message';
import { messageOf } from '../constants/messages/general';
import { announce } from './useAnnouncement';

const GLANCE_MS = 2000;
/** Long enough to read a reason or to reach a button. */
const LINGER_MS = 8000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

function show(type: 'success' | 'error', text1: string, action?: ToastAction) {
  const visibilityTime = type === 'error' || action ? LINGER_MS : GLANCE_MS;
  Toast.show({ type, text1, visibilityTime, props: { action } });
  announce(text1);
}

export const toastDone = (message: string, action?: ToastAction) =>
  show('success', message, action);

export const toastProblem = (message: string, action?: ToastAction) =>
  show('error', message, action);

export const toastError = (error: unknown) => toastProblem(messageOf(error));
