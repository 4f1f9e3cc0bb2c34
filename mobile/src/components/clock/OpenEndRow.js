import { useTranslation } from 'react-i18next';
import ListRow from '../ui/ListRow.js';

/** Stands in for the clock-out of the session `openedBy` a clock-in, and says why there is none. */
export default function OpenEndRow({ day, openedBy, onCorrect }) {
  const { t } = useTranslation('clock');
  if (day.clockedIn) return <ListRow icon="time-outline" title={t('day.stillIn')} />;
  const event = day.flagged.find(({ review }) => review === 'after_day_end');
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={t(event ? 'day.outToConfirm' : 'causes.missing_clock_out')}
      detail={t(event ? 'day.countsOnceConfirmed' : 'day.countsNothing')}
      onPress={onCorrect && (() => onCorrect(event ? { event } : { openedBy }))}
    />
  );
}
