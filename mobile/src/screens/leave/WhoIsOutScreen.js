import { monthOf } from '@punchline/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveCalendar } from '../../api/leave.js';
import { useTeams } from '../../api/people.js';
import MonthStepper from '../../components/attendance/MonthStepper.js';
import OutCalendarCard from '../../components/leave/OutCalendarCard.js';
import OutRow from '../../components/leave/OutRow.js';
import TeamFilterButton from '../../components/reports/TeamFilterButton.js';
import Chip from '../../components/ui/Chip.js';
import EmptyState from '../../components/ui/EmptyState.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import Stack from '../../components/ui/Stack.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function WhoIsOutScreen() {
  const { t } = useTranslation('leave');
  const format = useFormat();
  const [{ month, date }, setShown] = useState({ month: monthOf(format.today()) });
  const [teamId, setTeamId] = useState();
  const team = useTeams().data?.find(({ id }) => id === teamId);
  const calendar = useLeaveCalendar({ month, teamId });
  const rows = calendar.data?.rows ?? [];
  const wholeMonth = { label: t('out.wholeMonth'), onPress: () => setShown({ month }) };
  return (
    <Screen
      title={t('out.title')}
      scroll={false}
      actions={<TeamFilterButton teamId={teamId} onChange={setTeamId} />}
    >
      <PagedList
        query={calendar}
        items={rows.filter(({ dates }) => !date || dates.includes(date))}
        keyOf={({ requestId }) => requestId}
        header={
          <Stack gap="lg">
            {team && <Chip tone="primary" icon="people" label={team.name} />}
            <MonthStepper month={month} onChange={(next) => setShown({ month: next })} />
            <OutCalendarCard
              month={month}
              rows={rows}
              chosen={date}
              onChoose={(day) => setShown({ month, date: day })}
            />
            <Section
              title={date ? format.nearDay(date) : t('out.wholeMonth')}
              action={date && wholeMonth}
            />
          </Stack>
        }
        empty={
          <EmptyState
            icon="people-outline"
            tone="success"
            title={t('out.nobody')}
            message={t('out.about')}
          />
        }
        renderItem={(row) => <OutRow row={row} />}
      />
    </Screen>
  );
}
