import { useKeyboardState } from 'react-native-keyboard-controller';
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
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboard) + ABOVE_BARS}
    />
  );
}
