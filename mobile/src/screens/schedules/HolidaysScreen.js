import { yearOf } from '@punchline/rules/leave/balance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHolidays } from '../../api/holidays.js';
import HolidaySheet from '../../components/schedules/HolidaySheet.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import ListCard from '../../components/ui/ListCard.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Stepper from '../../components/ui/Stepper.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function HolidaysScreen({ navigation }) {
  const { t } = useTranslation('schedules');
  const format = useFormat();
  const today = format.today();
  const [year, setYear] = useState(yearOf(today));
  const [editing, setEditing] = useState(null);
  const query = useHolidays(year);
  const add = () => setEditing({ name: '', date: '' });

  function showSaved({ date }) {
    setEditing(null);
    setYear(yearOf(date));
  }

  return (
    <Screen
      title={t('holidays.title')}
      actions={<IconButton icon="add" label={t('holidays.new')} onPress={add} />}
      toolbar={<Stepper label={String(year)} onStep={(step) => setYear(year + step)} />}
      footer={
        <Button
          label={t('holidays.pick')}
          icon="flag-outline"
          onPress={() => navigation.navigate('PublicHolidays', { year })}
        />
      }
    >
      <QueryState query={query}>
        {(holidays) =>
          holidays.length === 0 ? (
            <EmptyState
              icon="star-outline"
              tone="violet"
              title={t('holidays.empty', { year })}
              message={t('holidays.rule')}
              action={{ label: t('holidays.add'), icon: 'add', variant: 'soft', onPress: add }}
            />
          ) : (
            <ListCard>
              {holidays.map((holiday) => (
                <ListRow
                  key={holiday.id}
                  icon="star-outline"
                  tone={holiday.date < today ? 'neutral' : 'violet'}
                  title={holiday.name}
                  detail={format.day(holiday.date, 'long')}
                  onPress={() => setEditing(holiday)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryState>
      {editing && (
        <HolidaySheet holiday={editing} onSaved={showSaved} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
