import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { describeChange } from '../corrections/describeChange.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';
import { describeDistance, describePosition } from './describePlace.js';
import { EVENT_LOOKS } from './eventLooks.js';

function whereFrom(event, words) {
  const { t } = words;
  if (event.source === 'correction') return t('event.added');
  if (event.lat === null) return t('place.none');
  const isAtWorkplace = event.workplace && event.metresAway === null;
  return isAtWorkplace ? event.workplace : describePosition(event, words);
}

function remarksOn({ workplace, metresAway, source, receivedAt, review }, words) {
  const { t, format } = words;
  return [
    metresAway && [
      'warning',
      t('place.away', { distance: describeDistance(metresAway, words), workplace }),
    ],
    source === 'queued' && ['muted', t('event.queued', { time: format.dateTime(receivedAt) })],
    review && ['danger', t(`causes.${review}`)],
  ].filter(Boolean);
}

export default function EventRow({ event, onCorrect }) {
  const { t } = useTranslation('clock');
  const format = useFormat();
  return (
    <ListRow
      {...EVENT_LOOKS[event.type]}
      title={describeChange(event, { t, format })}
      detail={whereFrom(event, { t, format })}
      onPress={onCorrect && (() => onCorrect({ event }))}
    >
      {remarksOn(event, { t, format }).map(([tone, remark]) => (
        <Text key={tone} variant="chip" color={tone}>
          {remark}
        </Text>
      ))}
    </ListRow>
  );
}
