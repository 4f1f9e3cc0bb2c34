import { DOUBLE_TAP } from '@punchline/rules/attendance/taps';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/toast.js';
import { tapClock } from '../outbox/clockTap.js';
import { useOutbox } from '../store/OutboxContext.js';
import { useServices } from '../store/ServicesContext.js';

/** Gives the function that clocks 'in' or 'out'. */
export function useClockTap() {
  const outbox = useOutbox();
  const { location } = useServices();
  const { t } = useTranslation('clock');
  const last = useRef(null);

  return async (type) => {
    if (last.current && Math.abs(Date.now() - last.current.at) <= DOUBLE_TAP) {
      return showToast({ message: t(`justNow.${last.current.type}`) });
    }
    last.current = { type, at: Date.now() };
    const refusal = await tapClock({ outbox, location }, type);
    if (!refusal) return;
    last.current = null;
    showToast({ message: refusal.message, tone: 'danger' });
  };
}
