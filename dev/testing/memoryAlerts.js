/** Stands in for the device's alerts. Tests read `scheduled`, set `permission` and `tap` an alert. */
export function createMemoryAlerts() {
  const scheduled = new Map();
  const listeners = new Set();
  const alerts = {
    scheduled,
    permission: { granted: true, canAsk: true },
    tap: ({ open }) => listeners.forEach((listener) => listener(open)),

    prepare: async () => {},
    readPermission: async () => alerts.permission,
    askPermission: async () => alerts.permission,
    scheduledIds: async () => [...scheduled.keys()],
    schedule: async (alert) => void scheduled.set(alert.id, alert),
    cancel: async (id) => void scheduled.delete(id),
    clear: async () => scheduled.clear(),
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hasExactAlarmSetting: () => false,
  };
  return alerts;
}
