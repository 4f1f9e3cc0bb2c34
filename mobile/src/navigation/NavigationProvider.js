import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../constants/theme.js';
import { entryRoutes } from '../screens/accounts/routes.js';
import { useSession } from '../store/SessionContext.js';
import { routesFor, stackRoutes } from './routes.js';
import { tabs } from './tabs.js';

const KEEP_TITLE = { enabled: false };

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
  return { prefixes: ['punchline://'], config };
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
