import * as Location from 'expo-location';
import { location } from '../src/device/location.js';
import { findPosition } from '../src/outbox/findPosition.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const fixAt = (latitude) => ({ coords: { latitude, longitude: 2, accuracy: 9 } });
const never = () => new Promise(() => {});

async function positionWhen({ granted = true, lastKnown = null, current }) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  Location.getCurrentPositionAsync.mockImplementation(current);
  const position = findPosition(location, 5000);
  await jest.advanceTimersByTimeAsync(5000);
  return position;
}

test('C7: a fresh position is preferred, and a recent one stands in when none comes in time', async () => {
  const lastKnown = fixAt(40);
  const fresh = await positionWhen({ lastKnown, current: async () => fixAt(41) });
  expect(fresh).toEqual({ lat: 41, lng: 2, accuracy: 9 });
  expect(await positionWhen({ lastKnown, current: never })).toMatchObject({ lat: 40 });
});

test('C7: a denial, a fault or 5 s of silence all give no location', async () => {
  expect(await positionWhen({ granted: false, lastKnown: fixAt(40) })).toBeNull();
  expect(await positionWhen({ current: () => Promise.reject(new Error('off')) })).toBeNull();
  expect(await positionWhen({ current: never })).toBeNull();
});
