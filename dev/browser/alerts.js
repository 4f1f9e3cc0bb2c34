import { DENIED_KEY, SCHEDULED_KEY } from './alertKeys.js';
import { clearBanners, showBanner } from './alertTray.js';

const CHECK_EVERY_MS = 250;
const listeners = new Set();

const readScheduled = () => JSON.parse(localStorage.getItem(SCHEDULED_KEY)) ?? {};
const store = (id, alert) =>
  localStorage.setItem(SCHEDULED_KEY, JSON.stringify({ ...readScheduled(), [id]: alert }));
const readPermission = async () => ({ granted: !localStorage.getItem(DENIED_KEY), canAsk: false });

export const alerts = {
  prepare: async () => {},
  readPermission,
  askPermission: readPermission,
  scheduledIds: async () => Object.keys(readScheduled()),
  schedule: async (alert) => store(alert.id, alert),
  cancel: async (id) => store(id, undefined),
  async clear() {
    localStorage.removeItem(SCHEDULED_KEY);
    clearBanners();
  },
  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  // As if the person allowed alerts in the phone's settings and came back.
  openSettings() {
    localStorage.removeItem(DENIED_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
  hasExactAlarmSetting: () => false,
};

setInterval(() => {
  for (const alert of Object.values(readScheduled()).filter(({ at }) => at <= Date.now())) {
    alerts.cancel(alert.id);
    showBanner(alert, () => listeners.forEach((listener) => listener(alert.open)));
  }
}, CHECK_EVERY_MS);
