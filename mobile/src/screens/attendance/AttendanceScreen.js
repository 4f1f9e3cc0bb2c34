import { useTranslation } from 'react-i18next';
import ClockCard from '../../components/clock/ClockCard.js';
import Screen from '../../components/ui/Screen.js';

export default function AttendanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Attendance')}>
      <ClockCard />
    </Screen>
  );
}
