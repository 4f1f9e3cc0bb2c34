// iOS holds 64 alerts in all. Only reminders come in numbers, and this leaves room for the rest.
const MOST_IN_GROUP = 60;

// One line for every account, so that a sign-out's clearing follows the last scheduling.
let lastTask = Promise.resolve();
function inTurn(task) {
  lastTask = lastTask.then(task).catch((error) => console.warn('Device alerts failed', error));
  return lastTask;
}

function toDeviceAlert(group, alert) {
  const at = new Date(alert.at).getTime();
  return { ...alert, at, id: `${group}:${alert.id}:${at}` };
}

/** Keeps the `device`'s alerts equal to the lists it is given. Groups not yet given are left alone. */
export function createAlertSchedule({ device, channelName, onPermission }) {
  const groups = new Map();
  let hasAsked = false;

  async function obtainPermission() {
    await device.prepare(channelName());
    let permission = await device.readPermission();
    if (!permission.granted && permission.canAsk && !hasAsked) {
      hasAsked = true;
      permission = await device.askPermission();
    }
    onPermission(permission.granted);
    return permission.granted;
  }

  async function apply(group) {
    const alerts = groups.get(group);
    const mayRing = alerts.length > 0 && (await obtainPermission());
    const scheduledIds = await device.scheduledIds();
    const now = Date.now();
    const nearest = alerts.filter(({ at }) => at > now).slice(0, MOST_IN_GROUP);
    // One whose time has passed is not cancelled, since Android may be about to ring it.
    const passed = alerts.filter(({ at }) => at <= now);
    const kept = new Set([...passed, ...nearest].map(({ id }) => id));
    const stale = scheduledIds.filter((id) => id.startsWith(`${group}:`) && !kept.has(id));
    await Promise.all(stale.map((id) => device.cancel(id)));
    if (mayRing) await Promise.all(nearest.map((alert) => device.schedule(alert)));
  }

  return {
    replace(group, alerts) {
      groups.set(
        group,
        alerts.map((alert) => toDeviceAlert(group, alert)).sort((a, b) => a.at - b.at),
      );
      return inTurn(() => apply(group));
    },
    /** Sets everything afresh, since the phone's settings may have changed. */
    renew: () => Promise.all([...groups.keys()].map((group) => inTurn(() => apply(group)))),
    clear: () => inTurn(device.clear),
  };
}
