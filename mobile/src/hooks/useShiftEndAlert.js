import { MINUTE } from '@punchline/rules/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../store/AlertsContext.js';
import { useClockState } from './useClockState.js';

const HOME = { screen: 'Tabs', params: { screen: 'Home' } };

/** Keeps a device alert set for shortly after the shift, for as long as the person is clocked in. */
export function useShiftEndAlert() {
  const { replace } = useAlerts();
  const { t } = useTranslation('clock');
  const at = useClockState(MINUTE).data?.nudgeAt;

  useEffect(() => {
    if (at === undefined) return;
    const nudge = { id: 'shiftEnd', title: t('nudge.title'), body: t('nudge.body'), open: HOME };
    replace('shift', at ? [{ ...nudge, at }] : []);
  }, [at, replace, t]);
}
