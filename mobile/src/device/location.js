import * as Location from 'expo-location';

export const location = {
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  lastKnown: (maxAge) => Location.getLastKnownPositionAsync({ maxAge }),
  current: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
};
