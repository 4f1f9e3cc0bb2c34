import { isOvernight, shiftMinutes, toTimeOfDay } from '@punchline/rules/attendance/shifts';
import { HOUR, MINUTE } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import { describeTimes, describeWorkdays } from './scheduleWords.js';

export default function ScheduleHoursCard({ schedule }) {
  const { t } = useTranslation('schedules');
  const format = useFormat();
  const { turnover } = shiftMinutes(schedule);
  return (
    <Card>
      <DetailRow label={t('fields.workdays')} value={describeWorkdays(schedule, format)} />
      <DetailRow label={t('hours')} value={describeTimes(schedule, format)} />
      {schedule.breakMin > 0 && (
        <DetailRow
          label={t('break.label')}
          value={t('break.summary', {
            length: format.duration(schedule.breakMin * MINUTE),
            after: format.duration(schedule.breakAfterHours * HOUR),
          })}
        />
      )}
      {turnover !== 0 && (
        <DetailRow label={t('fields.turnover')} value={format.clock(toTimeOfDay(turnover))} />
      )}
      {isOvernight(schedule) && <Banner icon="moon" message={t('overnight')} />}
    </Card>
  );
}
