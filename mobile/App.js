import RootNavigator from './src/navigation/RootNavigator.js';
import Providers from './src/store/Providers.js';

/** `services` are the device's parts. Without a `serverUrl`, the first screen asks for one. */
export default function App({ services, serverUrl }) {
  return (
    <Providers services={services} serverUrl={serverUrl}>
      <RootNavigator />
    </Providers>
  );
}
