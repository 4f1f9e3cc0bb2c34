import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../api/schedules.js';
import ScheduleCard from '../../components/schedules/ScheduleCard.js';
import { scheduleRow } from '../../components/schedules/scheduleWords.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import ListCard from '../../components/ui/ListCard.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import Stack from '../../components/ui/Stack.js';
import Text from '../../components/ui/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';

export default function SchedulesScreen({ navigation }) {
  const { t } = useTranslation('schedules');
  const format = useFormat();
  const { organisation } = useSession();
  const query = useSchedules();
  const add = () => navigation.navigate('NewSchedule');
  const changeForEveryone = () => navigation.navigate('NewSchedule', { forEveryone: true });
  return (
    <Screen title={t('title')} actions={<IconButton icon="add" label={t('new')} onPress={add} />}>
      <QueryState query={query}>
        {(schedules) =>
          schedules.length === 0 ? (
            <Stack>
              <EmptyState
                icon="time-outline"
                title={t('empty.title')}
                message={t('empty.message', { start: format.clock(organisation.workStart) })}
                action={{
                  label: t('everyone.change'),
                  icon: 'create-outline',
                  onPress: changeForEveryone,
                }}
              />
              <Button variant="plain" icon="add" label={t('empty.add')} onPress={add} />
            </Stack>
          ) : (
            <>
              <ScheduleCard title={t('levels.organisation')} />
              <Section title={t('all')}>
                <ListCard>
                  {schedules.map((schedule) => (
                    <ListRow
                      key={schedule.id}
                      {...scheduleRow(schedule, format)}
                      onPress={() => navigation.navigate('Schedule', { id: schedule.id })}
                    />
                  ))}
                </ListCard>
                <Text variant="caption" color="muted">
                  {t('order')}
                </Text>
              </Section>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
