import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../api/clock.js';
import { useFormat } from '../../hooks/useFormat.js';
import OutboxRow from '../outbox/OutboxRow.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

export default function DayToFixCard({ day: { date, flagged } }) {
  const navigation = useNavigation();
  const { t } = useTranslation('clock');
  const format = useFormat();
  const isRequested = useClock().data?.requestedDates?.includes(date);
  const fault = flagged.length > 0 ? 'tapUnderReview' : 'causes.missing_clock_out';
  return (
    <Card flush>
      <ListRow
        icon={isRequested ? 'hourglass-outline' : 'alert-circle-outline'}
        tone="warning"
        title={t(isRequested ? 'correctionRequested' : fault)}
        detail={format.nearDay(date)}
        onPress={() => navigation.navigate('Day', { date })}
      >
        <OutboxRow entry={flagged.at(-1)?.event.entry} />
      </ListRow>
    </Card>
  );
}
