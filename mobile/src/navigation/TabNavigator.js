import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../store/SessionContext.js';
import { routesFor } from './routes.js';
import TabBar from './TabBar.js';
import { tabs } from './tabs.js';

const Tab = createBottomTabNavigator();

// In a browser a covered tab would still take keyboard focus. It is hidden rather than removed,
// because a list with no size draws all of its rows.
function TabScene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

const inScene = ({ children }) => <TabScene>{children}</TabScene>;

export default function TabNavigator() {
  const { user } = useSession();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={inScene}
      tabBar={(props) => <TabBar {...props} />}
    >
      {routesFor(user, tabs).map(({ name, icon, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { visibility: 'hidden' } });
