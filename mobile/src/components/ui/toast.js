import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** `tone` is success or danger, and `actions` are `{ label, onPress }`. */
export function showToast({ message, tone = 'success', actions = [] }) {
  Toast.show({
    type: 'message',
    props: { message, tone, actions },
    visibilityTime: tone === 'success' && !actions.length ? 2500 : 10_000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => Toast.hide();
