import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { useMemo } from 'react';
import { useTheme } from '../constants/theme.js';
import { entryRoutes } from '../screens/accounts/routes.js';
import { useSession } from '../store/SessionContext.js';
import { routesFor, stackRoutes } from './routes.js';
import { tabs } from './tabs.js';

const KEEP_TITLE = { enabled: false };

let launchLinkTaken = false;

// Navigation starts afresh at each sign-in and sign-out, and must not follow the same link again.
function takeLaunchLink() {
  if (launchLinkTaken) return null;
  launchLinkTaken = true;
  return getInitialURL();
}

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

function linkingFor(user) {
  const config = user
    ? {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: { screens: pathsOf(routesFor(user, tabs)) },
          ...pathsOf(routesFor(user, stackRoutes)),
        },
      }
    : { initialRouteName: 'SignIn', screens: pathsOf(entryRoutes) };
  return { prefixes: ['punchline://'], config, getInitialURL: takeLaunchLink };
}

export default function NavigationProvider({ children }) {
  const { colors, scheme } = useTheme();
  const { user } = useSession();
  const linking = useMemo(() => linkingFor(user), [user]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={KEEP_TITLE}>
      {children}
    </NavigationContainer>
  );
}
