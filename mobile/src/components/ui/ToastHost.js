import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ToastCard from './ToastCard.js';

// Clear of the tab bar and of a form's footer.
const ABOVE_BARS = 84;
const config = { message: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

export default function ToastHost() {
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_BARS}
    />
  );
}
