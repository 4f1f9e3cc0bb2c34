import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import DayStatusChip from '../attendance/DayStatusChip.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';

function describeTimes({ inSince, firstIn, lastOut, isWorkday, expected, status }, format, t) {
  if (inSince) return t('inSince', { time: format.time(inSince) });
  if (lastOut) return `${format.time(firstIn)} – ${format.time(lastOut)}`;
  if (firstIn) return t('inAt', { time: format.time(firstIn) });
  if (status) return null;
  if (!isWorkday) return t('clock:dayOff');
  return t(expected ? 'clock:face.out' : 'notExpected');
}

export default function DayRow({ row, onPress }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const facts = [
    describeTimes(row, format, t),
    row.hours > 0 && t('hours', { hours: format.number(row.hours) }),
    row.leave === 0.5 && t('attendance:halfDay'),
  ];
  return (
    <ListRow
      leading={<Avatar name={row.name} />}
      title={row.name}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={Boolean(row.status) && <DayStatusChip status={row.status} />}
      onPress={onPress}
    >
      {row.unresolved > 0 && (
        <Text variant="chip" color="warning">
          {t(row.missingClockOut ? 'attendance:missingClockOut' : 'attendance:unresolved')}
        </Text>
      )}
    </ListRow>
  );
}
