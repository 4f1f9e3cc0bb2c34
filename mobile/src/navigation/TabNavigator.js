import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSession } from '../store/SessionContext.js';
import { routesFor } from './routes.js';
import TabBar from './TabBar.js';
import { tabs } from './tabs.js';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { user } = useSession();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {routesFor(user, tabs).map(({ name, icon, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
