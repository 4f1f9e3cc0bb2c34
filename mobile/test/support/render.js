import { createFakeLive } from '@punchline/dev/testing/fakeLive.js';
import { createMemoryAlerts } from '@punchline/dev/testing/memoryAlerts.js';
import { createMemoryStorage } from '@punchline/dev/testing/memoryStorage.js';
import { configure, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import Providers from '../../src/store/Providers.js';

configure({ asyncUtilTimeout: 15_000 });

export const createServices = (overrides) => ({
  storage: createMemoryStorage(),
  secureStore: createMemoryStorage(),
  alerts: createMemoryAlerts(),
  readLocale: () => ({ languageTags: ['en-US'], timeZone: 'UTC', country: 'US', currency: 'USD' }),
  watchNetwork: () => () => {},
  onBackButton: () => () => {},
  openSocket: createFakeLive().openSocket,
  SheetTextInput: TextInput,
  ...overrides,
});

/** Renders inside every provider of the app, and waits until they have loaded. */
export async function renderInApp(element, { services = createServices(), serverUrl } = {}) {
  render(
    <Providers services={services} serverUrl={serverUrl}>
      <View testID="loaded">{element}</View>
    </Providers>,
  );
  await screen.findByTestId('loaded');
}
