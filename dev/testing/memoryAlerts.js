/**
 * Stands in for the device's alerts. Tests read `scheduled` and set `permission`. `launchedBy` is
 * the `open` of an alert whose tap started the app.
 */
export function createMemoryAlerts({ launchedBy } = {}) {
  const scheduled = new Map();
  const alerts = {
    scheduled,
    permission: { granted: true, canAsk: true },

    prepare: async () => {},
    readPermission: async () => alerts.permission,
    askPermission: async () => alerts.permission,
    scheduledIds: async () => [...scheduled.keys()],
    schedule: async (alert) => void scheduled.set(alert.id, alert),
    cancel: async (id) => void scheduled.delete(id),
    clear: async () => scheduled.clear(),
    onTap(listener) {
      if (launchedBy) listener(launchedBy);
      return () => {};
    },
    hasExactAlarmSetting: () => false,
  };
  return alerts;
}
