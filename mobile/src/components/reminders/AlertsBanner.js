import { useTranslation } from 'react-i18next';
import { useExactAlarmOffer } from '../../hooks/useExactAlarmOffer.js';
import { useAlerts } from '../../store/AlertsContext.js';
import { useServices } from '../../store/ServicesContext.js';
import Banner from '../ui/Banner.js';

/** Says what keeps this phone from ringing on time, if anything does. */
export default function AlertsBanner() {
  const { t } = useTranslation('reminders');
  const { alerts } = useServices();
  const { denied } = useAlerts();
  const exactAlarms = useExactAlarmOffer();
  if (denied) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message={t('denied.message')}
        action={{ label: t('denied.action'), onPress: alerts.openSettings }}
      />
    );
  }
  return (
    exactAlarms.isDue && (
      <Banner
        icon="alarm"
        message={t('exact.message')}
        action={{ label: t('exact.action'), onPress: exactAlarms.open }}
      />
    )
  );
}
