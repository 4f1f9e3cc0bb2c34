import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../api/reminders.js';
import { useAlerts } from '../store/AlertsContext.js';
import { useOnResume } from './useOnResume.js';

/** Keeps a device alert for each of the person's open reminders. */
export function useReminderAlerts() {
  const { t } = useTranslation('reminders');
  const { replace } = useAlerts();
  const { data: reminders, refetch } = useReminders();

  useOnResume(() => refetch({ cancelRefetch: false }));
  useEffect(() => {
    // With no list yet, as on a start without signal, the alerts already set must stand.
    if (!reminders) return;
    replace(
      'reminders',
      reminders.map(({ id, dueAt, note, leadId, leadName }) => ({
        id,
        at: dueAt,
        title: t('alert.title', { lead: leadName }),
        body: note || t('alert.body'),
        open: { screen: 'Lead', params: { id: leadId } },
      })),
    );
  }, [reminders, replace, t]);
}
