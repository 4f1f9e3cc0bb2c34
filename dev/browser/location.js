// A browser asks for permission by itself, as part of the first reading.
export const location = {
  askPermission: async () => true,
  lastKnown: async () => null,
  current: () =>
    new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject)),
};
