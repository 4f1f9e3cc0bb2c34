import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import CrashScreen from '../components/ui/CrashScreen.js';
import { entryRoutes } from '../screens/accounts/routes.js';
import { useSession } from '../store/SessionContext.js';
import BackgroundWork from './BackgroundWork.js';
import { routesFor, stackRoutes } from './routes.js';
import TabNavigator from './TabNavigator.js';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const withWayBack = ({ navigation, children }) => (
  <ErrorBoundary
    FallbackComponent={CrashScreen}
    onReset={() => navigation.canGoBack() && navigation.goBack()}
  >
    {children}
  </ErrorBoundary>
);

export default function RootNavigator() {
  const { user } = useSession();
  const routes = user
    ? [{ name: 'Tabs', getComponent: () => TabNavigator }, ...routesFor(user, stackRoutes)]
    : entryRoutes;
  return (
    <>
      <StatusBar style={user ? 'auto' : 'light'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={withWayBack}>
        {routes.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {user && <BackgroundWork />}
    </>
  );
}
