import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import DayStatusChip from '../attendance/DayStatusChip.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

function shiftOf({ holidayName, isWorkday, workStartsAt, workEndsAt }, { t, format }) {
  if (!isWorkday) return holidayName ?? t('dayOff');
  const start = format.time(workStartsAt);
  return workEndsAt ? `${start} – ${format.time(workEndsAt)}` : t('face.startsAt', { time: start });
}

export default function DaySummaryCard({ day }) {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const ifAny = (milliseconds) => (milliseconds ? format.duration(milliseconds) : null);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={day.name} />
        <Stack grow>
          <Text variant="strong">{day.name}</Text>
          <Text variant="caption" color="muted">
            {shiftOf(day, { t, format })}
          </Text>
        </Stack>
      </Row>
      <Row spread wrap>
        <Stack accessible>
          <Text variant="label" color="muted">
            {t(day.clockedIn ? 'day.workedSoFar' : 'day.worked')}
          </Text>
          <Text variant="figure">{format.duration(day.workedMs)}</Text>
        </Stack>
        <DayStatusChip status={day.status} />
      </Row>
      <DetailRow label={t('day.lateBy')} value={ifAny(day.lateMs)} />
      <DetailRow label={t('day.unpaidBreak')} value={ifAny(day.breakMs)} />
      <DetailRow label={t('day.overtime')} value={ifAny(day.overtimeMs)} />
    </Card>
  );
}
