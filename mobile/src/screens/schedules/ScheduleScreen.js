import { useTranslation } from 'react-i18next';
import { useDeleteSchedule, useSchedule } from '../../api/schedules.js';
import ScheduleHoldersCard from '../../components/schedules/ScheduleHoldersCard.js';
import ScheduleHoursCard from '../../components/schedules/ScheduleHoursCard.js';
import DeleteButton from '../../components/ui/DeleteButton.js';
import IconButton from '../../components/ui/IconButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function ScheduleScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation('schedules');
  const remove = useDeleteSchedule({ onSuccess: () => navigation.goBack() });
  const query = useSchedule(id, { enabled: !remove.isPending && !remove.isSuccess });

  const edit = () => navigation.navigate('EditSchedule', { id });
  return (
    <Screen
      title={query.data?.name ?? t('schedule')}
      actions={query.data && <IconButton icon="create-outline" label={t('edit')} onPress={edit} />}
    >
      <QueryState query={query}>
        {(schedule) => (
          <>
            <ScheduleHoursCard schedule={schedule} />
            <ScheduleHoldersCard schedule={schedule} />
            <DeleteButton
              label={t('delete.label')}
              title={t('delete.title', { name: schedule.name })}
              message={t('delete.message')}
              busy={remove.isPending}
              onDelete={() => remove.mutate(id)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
