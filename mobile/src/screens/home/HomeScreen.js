import { useTranslation } from 'react-i18next';
import ClockCard from '../../components/clock/ClockCard.js';
import NotificationsButton from '../../components/notifications/NotificationsButton.js';
import TeamTodayCard from '../../components/reports/TeamTodayCard.js';
import Screen from '../../components/ui/Screen.js';
import { useSession } from '../../store/SessionContext.js';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { user, isManager } = useSession();
  return (
    <Screen
      title={t('home.greeting', { name: user.name.split(' ')[0] })}
      actions={<NotificationsButton />}
    >
      <ClockCard />
      {isManager && <TeamTodayCard />}
    </Screen>
  );
}
