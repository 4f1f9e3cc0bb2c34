import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Chip from '../ui/Chip.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';

export default function HolidayChoiceRow({ holiday, chosen, onToggle }) {
  const { t } = useTranslation('schedules');
  const words = { title: holiday.name, detail: useFormat().day(holiday.date, 'long') };
  if (holiday.isAdded)
    return <ListRow {...words} trailing={<Chip label={t('public.added')} tone="success" />} />;
  if (holiday.isLocked)
    return <ListRow {...words} trailing={<Chip label={t('public.locked')} icon="lock-closed" />} />;
  return (
    <ListRow
      {...words}
      role="checkbox"
      aria-checked={chosen}
      onPress={onToggle}
      trailing={<Icon name={chosen ? 'checkbox' : 'square-outline'} size={24} color="primary" />}
    />
  );
}
