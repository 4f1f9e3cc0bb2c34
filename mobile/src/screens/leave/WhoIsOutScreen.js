import { monthOf } from '@punchline/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveCalendar } from '../../api/leave.js';
import MonthStepper from '../../components/attendance/MonthStepper.js';
import OutCalendarCard from '../../components/leave/OutCalendarCard.js';
import OutRow from '../../components/leave/OutRow.js';
import TeamFilter from '../../components/leave/TeamFilter.js';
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
  const [teamId, setTeamId] = useState(null);
  const calendar = useLeaveCalendar({ month, teamId });
  const rows = calendar.data?.rows ?? [];
  const wholeMonth = { label: t('out.wholeMonth'), onPress: () => setShown({ month }) };
  return (
    <Screen title={t('out.title')} scroll={false}>
      <PagedList
        query={calendar}
        items={rows.filter(({ dates }) => !date || dates.includes(date))}
        keyOf={({ requestId }) => requestId}
        header={
          <Stack gap="lg">
            <TeamFilter value={teamId} onChange={setTeamId} />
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
        empty={<EmptyState icon="people-outline" tone="success" title={t('out.nobody')} />}
        renderItem={(row) => <OutRow row={row} />}
      />
    </Screen>
  );
}
