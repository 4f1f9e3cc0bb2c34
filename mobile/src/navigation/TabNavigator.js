import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSession } from '../store/SessionContext.js';
import { routesFor } from './routes.js';
import TabBar from './TabBar.js';
import { tabs } from './tabs.js';

const Tab = createBottomTabNavigator();

// In a browser a covered tab would still take keyboard focus. It is hidden rather than removed,
// because a list with no size draws all of its rows.
const screenOptions = ({ navigation }) => ({
  headerShown: false,
  sceneStyle: !navigation.isFocused() && { visibility: 'hidden' },
});

export default function TabNavigator() {
  const { user } = useSession();
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
      {routesFor(user, tabs).map(({ name, icon, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
