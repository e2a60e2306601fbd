import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastMessage {
  text: string;
  /** Such as Undo. */
  action?: {label: string; onPress(): void};
  failed?: boolean;
}

const SHOWN_MS = 6000;
/** Lets a sheet that is closing go first, or the message would go with it. */
const DELAY_MS = 120;

export function showToast(message: ToastMessage): void {
  AccessibilityInfo.announceForAccessibility(message.text);
  setTimeout(
    () =>
      Toast.show({type: 'message', props: message, visibilityTime: SHOWN_MS}),
    DELAY_MS,
  );
}
