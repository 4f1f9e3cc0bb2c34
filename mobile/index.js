import 'intl-pluralrules';
import 'react-native-get-random-values';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Linking, Share } from 'react-native';
import App from './App.js';
import { alerts } from './src/device/alerts.js';
import { onBackButton } from './src/device/backButton.js';
import DatePicker from './src/device/DatePicker.js';
import { readLocale } from './src/device/locale.js';
import { location } from './src/device/location.js';
import { watchNetwork } from './src/device/network.js';
import { pickFile } from './src/device/pickFile.js';
import { shareFile } from './src/device/shareFile.js';
import { secureStore } from './src/device/secureStore.js';

const services = {
  storage: AsyncStorage,
  secureStore,
  alerts,
  location,
  readLocale,
  watchNetwork,
  onBackButton,
  openSocket: (url, protocols) => new WebSocket(url, protocols),
  openUrl: (url) => Linking.openURL(url),
  shareText: (message) => Share.share({ message }),
  shareFile,
  pickFile,
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
};

registerRootComponent(() => (
  <App services={services} serverUrl={process.env.EXPO_PUBLIC_SERVER_URL} />
));
