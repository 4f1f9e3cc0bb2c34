import { useMemo } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ToastCard from './ToastCard.js';

// Clear of the tab bar and of a form's footer.
const ABOVE_BARS = 84;
const config = { message: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library makes way for the keyboard on iOS alone, and then covers a form's footer.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // The library's spring keeps Retry moving under the thumb for a second.
  const duration = useReducedMotion() ? 0 : 150;
  const animation = useMemo(() => ({ type: 'timing', duration }), [duration]);
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      swipeable={false}
      animationConfig={animation}
      bottomOffset={Math.max(insets.bottom, keyboard) + ABOVE_BARS}
    />
  );
}
