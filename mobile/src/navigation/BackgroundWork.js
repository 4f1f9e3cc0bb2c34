import { useOwnLeads } from '../api/leads.js';
import { useStatuses } from '../api/statuses.js';
import { useLiveUpdates } from '../api/useLiveUpdates.js';
import { useProfileSync } from '../api/useProfileSync.js';
import { useReminderAlerts } from '../hooks/useReminderAlerts.js';
import { useShiftEndAlert } from '../hooks/useShiftEndAlert.js';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useLiveUpdates();
  useProfileSync();
  useReminderAlerts();
  useShiftEndAlert();
  // Read here so that they are on the phone when the signal goes, even if never opened.
  useOwnLeads();
  useStatuses();
  return null;
}
