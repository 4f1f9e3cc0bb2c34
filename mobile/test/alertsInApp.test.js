import { createMemoryAlerts } from '@punchline/dev/testing/memoryAlerts.js';
import { createStackNavigator } from '@react-navigation/stack';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import AlertsBanner from '../src/components/reminders/AlertsBanner.js';
import { saveSession } from '../src/store/savedSession.js';
import { createServices, renderInApp } from './support/render.js';

jest.useFakeTimers();

const Stack = createStackNavigator();
const Named = ({ route }) => <Text>{`${route.name} ${route.params?.id}`}</Text>;

test('check 4: an alert tapped while the app was closed opens its lead at launch', async () => {
  const launchedBy = { screen: 'Lead', params: { id: 'zoe' } };
  const services = createServices({ alerts: createMemoryAlerts({ launchedBy }) });
  await saveSession(services, { token: 'token', user: { id: 'eve', role: 'employee' } });
  await renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Tabs" component={Named} />
      <Stack.Screen name="Lead" component={Named} />
    </Stack.Navigator>,
    { services },
  );
  expect(await screen.findByText('Lead zoe')).toBeOnTheScreen();
});

test("Android's exact-alarm page is offered until it has been opened", async () => {
  const alerts = {
    ...createMemoryAlerts(),
    hasExactAlarmSetting: () => true,
    openExactAlarmSetting: jest.fn(),
  };
  await renderInApp(<AlertsBanner />, { services: createServices({ alerts }) });
  await userEvent.press(await screen.findByRole('button', { name: 'Allow alerts on time' }));
  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
  expect(alerts.openExactAlarmSetting).toHaveBeenCalledTimes(1);
});
