import { useTranslation } from 'react-i18next';
import { useClock } from '../../api/clock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import DayStatusChip from '../attendance/DayStatusChip.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import { describeShift } from './describeShift.js';

const runningFor = ({ clockedIn, sessions }, now) =>
  clockedIn ? Math.max(now - Date.parse(sessions.at(-1).in.at), 0) : 0;

export default function DaySummaryCard({ day }) {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const now = useNow() + (useClock().data?.skew ?? 0);
  const ifAny = (milliseconds) => (milliseconds ? format.duration(milliseconds) : null);
  const isOff = !day.isWorkday || day.leave === 1;
  const leaveTaken = Object.entries(day.leaveByType).filter(([, portion]) => portion > 0);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={day.name} />
        <Stack grow>
          <Text variant="strong">{day.name}</Text>
          <Text variant="caption" color="muted">
            {describeShift(day, { t, format })}
          </Text>
        </Stack>
      </Row>
      {(day.hasBegun || day.status) && (
        <Row spread>
          {day.sessions.length > 0 ? (
            <Stack accessible grow>
              <Text variant="label" color="muted">
                {t(day.clockedIn ? 'day.workedSoFar' : 'day.worked')}
              </Text>
              <Text variant="figure">{format.duration(day.workedMs + runningFor(day, now))}</Text>
            </Stack>
          ) : (
            <Stack grow>
              <Text color="muted">{t(isOff ? 'day.noneNeeded' : 'day.noSessions')}</Text>
            </Stack>
          )}
          <DayStatusChip status={day.status} />
        </Row>
      )}
      {leaveTaken.map(([type, portion]) => (
        <DetailRow
          key={type}
          label={t(`leave:types.${type}`)}
          value={t(portion === 1 ? 'day.wholeDay' : 'attendance:halfDay')}
        />
      ))}
      <DetailRow label={t('day.lateBy')} value={ifAny(day.lateMs)} />
      <DetailRow label={t('day.unpaidBreak')} value={ifAny(day.breakMs)} />
      <DetailRow label={t('day.overtime')} value={ifAny(day.overtimeMs)} />
    </Card>
  );
}
