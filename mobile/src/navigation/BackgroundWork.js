import { useProfileSync } from '../api/accounts.js';
import { useLiveUpdates } from '../api/useLiveUpdates.js';
import { useReminderAlerts } from '../hooks/useReminderAlerts.js';
import { useShiftEndAlert } from '../hooks/useShiftEndAlert.js';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useLiveUpdates();
  useProfileSync();
  useReminderAlerts();
  useShiftEndAlert();
  return null;
}
