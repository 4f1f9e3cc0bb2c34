import { useTranslation } from 'react-i18next';
import AnnouncementsCard from '../../components/announcements/AnnouncementsCard.js';
import WaitingCard from '../../components/home/WaitingCard.js';
import UnsentBanner from '../../components/leads/UnsentBanner.js';
import ChecklistCard from '../../components/people/ChecklistCard.js';
import RemindersCard from '../../components/reminders/RemindersCard.js';
import ClockCard from '../../components/clock/ClockCard.js';
import NotificationsButton from '../../components/notifications/NotificationsButton.js';
import TeamTodayCard from '../../components/reports/TeamTodayCard.js';
import Screen from '../../components/ui/Screen.js';
import { useSession } from '../../store/SessionContext.js';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { user, isAdmin, isManager } = useSession();
  return (
    <Screen
      title={t('home.greeting', { name: user.name.split(' ')[0] })}
      actions={<NotificationsButton />}
    >
      <ClockCard />
      <UnsentBanner />
      {isAdmin && <ChecklistCard />}
      <WaitingCard />
      {isManager && <TeamTodayCard />}
      <RemindersCard />
      <AnnouncementsCard />
    </Screen>
  );
}
