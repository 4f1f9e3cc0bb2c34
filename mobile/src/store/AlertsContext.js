import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnResume } from '../hooks/useOnResume.js';
import { createAlertSchedule } from './alertSchedule.js';
import { useServices } from './ServicesContext.js';
import { useSession } from './SessionContext.js';

const AlertsContext = createContext(null);

export function AlertsProvider({ children }) {
  const { alerts: device } = useServices();
  const { accountKey } = useSession();
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const [denied, setDenied] = useState(false);
  const [schedule] = useState(() =>
    createAlertSchedule({
      device,
      channelName: () => i18n.t('reminders:title'),
      onPermission: (granted) => setDenied(!granted),
    }),
  );

  const open = useEffectEvent(({ screen, params }) => navigation.navigate(screen, params));
  useEffect(() => {
    if (accountKey) return device.onTap((target) => open(target));
    schedule.clear();
  }, [accountKey, device, schedule]);
  useOnResume(schedule.renew);

  const value = useMemo(() => ({ denied, replace: schedule.replace }), [denied, schedule]);
  return <AlertsContext value={value}>{children}</AlertsContext>;
}

/**
 * `replace(group, [{ id, at, title, body, open: { screen, params } }])` makes those the group's
 * device alerts, asking for permission when there first is one. `denied` says that it was refused.
 */
export const useAlerts = () => use(AlertsContext);
