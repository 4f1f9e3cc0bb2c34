import { MONDAY_TO_FRIDAY } from '@punchline/rules/attendance/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleAssignment, useSchedules } from '../../api/schedules.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import AssignScheduleSheet from './AssignScheduleSheet.js';
import { describeWorkdays, levelOf, scheduleRow } from './scheduleWords.js';

/** The hours of a person, a team or, with neither, the organisation. Hidden until schedules exist. */
export default function ScheduleCard({ userId, teamId, title }) {
  const { t } = useTranslation('schedules');
  const { isAdmin, organisation } = useSession();
  const format = useFormat();
  const holder = { userId, teamId };
  const hasSchedules = useSchedules().data?.length > 0;
  const assignment = useScheduleAssignment(holder);
  const [changing, setChanging] = useState(false);
  if (!hasSchedules) return null;

  const usualRow = {
    icon: 'time-outline',
    title: t('usual'),
    detail: t('usualDetail', {
      days: describeWorkdays({ workdays: MONDAY_TO_FRIDAY }, format),
      start: format.clock(organisation.workStart),
    }),
  };
  const change = {
    label: t('change'),
    'aria-label': t('assign.title'),
    onPress: () => setChanging(true),
  };
  return (
    <Section title={title ?? t('schedule')} action={isAdmin && assignment.data && change}>
      <QueryState query={assignment} rows={1}>
        {({ schedule, scheduleId, source, planned }) => (
          <ListCard>
            <ListRow {...(schedule ? scheduleRow(schedule, format) : usualRow)}>
              {schedule && !scheduleId && (
                <Text variant="caption" color="muted">
                  {t(`inherited.${source}`)}
                </Text>
              )}
            </ListRow>
            {planned.map((next) => (
              <ListRow
                key={next.effectiveFrom}
                icon="calendar-outline"
                tone="neutral"
                title={next.schedule?.name ?? t(`none.${levelOf(holder)}`)}
                detail={t('from', { date: format.day(next.effectiveFrom) })}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
      {changing && (
        <AssignScheduleSheet
          holder={holder}
          scheduleId={assignment.data.scheduleId}
          onClose={() => setChanging(false)}
        />
      )}
    </Section>
  );
}
