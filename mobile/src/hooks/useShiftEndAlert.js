import { MINUTE } from '@punchline/rules/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../store/AlertsContext.js';
import { useClockState } from './useClockState.js';

const NUDGE_AFTER = 15 * MINUTE;
const HOME = { screen: 'Tabs', params: { screen: 'Home' } };

/** Keeps a device alert set for shortly after the shift, for as long as the person is clocked in. */
export function useShiftEndAlert() {
  const { replace } = useAlerts();
  const { t } = useTranslation('clock');
  const today = useClockState(MINUTE).data?.today;
  const isKnown = Boolean(today);
  const shiftEndsAt = today?.clockedIn && today.isWorkday && today.workEndsAt;

  useEffect(() => {
    if (!isKnown) return;
    const nudge = { id: 'shiftEnd', title: t('nudge.title'), body: t('nudge.body'), open: HOME };
    replace('shift', shiftEndsAt ? [{ ...nudge, at: shiftEndsAt + NUDGE_AFTER }] : []);
  }, [isKnown, shiftEndsAt, replace, t]);
}
