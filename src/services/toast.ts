import i18next from 'i18next';
import {AccessibilityInfo, Keyboard} from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export type ToastKind = 'success' | 'error' | 'info';

export type ToastAction = {label: string; onPress: () => void};

export type ToastOptions = {
  message: string;
  kind?: ToastKind;
  action?: ToastAction;
};

/** Shows `message` above every screen and sheet, and announces it. */
export const showToast = (options: ToastOptions): void => {
  Toast.show({
    type: 'app',
    props: options,
    // The library avoids the keyboard on iOS only.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: options.action
      ? ACTION_TOAST_DURATION_MS
      : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
};

export const hideToast = (): void => Toast.hide();

export const showSuccessToast = (message: string): void =>
  showToast({message, kind: 'success'});

export const showErrorToast = (message: string, onRetry?: () => void): void =>
  showToast({
    message,
    kind: 'error',
    action: onRetry && {label: i18next.t('common.retry'), onPress: onRetry},
  });
