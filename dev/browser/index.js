import App from '@punchline/mobile/App.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { alerts } from './alerts.js';
import { onBackButton } from './backButton.js';
import DatePicker from './DatePicker.js';
import { readLocale } from './locale.js';
import { location } from './location.js';
import { watchNetwork } from './network.js';
import { pickFile } from './pickFile.js';
import { shareFile } from './shareFile.js';

const services = {
  storage: AsyncStorage,
  secureStore: AsyncStorage,
  alerts,
  location,
  readLocale,
  watchNetwork,
  onBackButton,
  openSocket: (url, protocols) => new WebSocket(url, protocols),
  openUrl: async (url) => window.open(url),
  shareText: (message) => navigator.clipboard.writeText(message),
  shareFile,
  pickFile,
  DatePicker,
  SheetTextInput: TextInput,
};

registerRootComponent(() => (
  <App services={services} serverUrl={process.env.EXPO_PUBLIC_SERVER_URL} />
));
