import { useTranslation } from 'react-i18next';
import { useTeamToday } from '../../api/attendanceReports.js';
import DayStatusChip from '../../components/attendance/DayStatusChip.js';
import TeamTodayCard from '../../components/reports/TeamTodayCard.js';
import Avatar from '../../components/ui/Avatar.js';
import Card from '../../components/ui/Card.js';
import ListRow from '../../components/ui/ListRow.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function ReportsScreen() {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const today = useTeamToday();
  return (
    <Screen title={t('common:tabs.Reports')} scroll={false}>
      <PagedList
        query={today}
        items={today.data?.rows}
        keyOf={(row) => row.userId}
        header={today.data && <TeamTodayCard />}
        renderItem={(row) => (
          <Card flush role="group" aria-label={row.name}>
            <ListRow
              leading={<Avatar name={row.name} />}
              title={row.name}
              detail={row.firstIn ? t('inAt', { time: format.time(row.firstIn) }) : t('notIn')}
              trailing={<DayStatusChip status={row.status} />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
