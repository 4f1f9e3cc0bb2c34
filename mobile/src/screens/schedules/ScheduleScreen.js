import { useTranslation } from 'react-i18next';
import { useDeleteSchedule, useSchedule } from '../../api/schedules.js';
import ScheduleHoldersCard from '../../components/schedules/ScheduleHoldersCard.js';
import ScheduleHoursCard from '../../components/schedules/ScheduleHoursCard.js';
import Button from '../../components/ui/Button.js';
import IconButton from '../../components/ui/IconButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useConfirm } from '../../store/ConfirmContext.js';

export default function ScheduleScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation('schedules');
  const confirm = useConfirm();
  const remove = useDeleteSchedule({ onSuccess: () => navigation.goBack() });
  const query = useSchedule(id, { enabled: !remove.isPending && !remove.isSuccess });

  async function askToDelete({ name }) {
    const question = {
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
    };
    if (await confirm(question)) remove.mutate(id);
  }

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
            <Button
              label={t('delete.label')}
              icon="trash-outline"
              variant="plain"
              tone="danger"
              busy={remove.isPending}
              onPress={() => askToDelete(schedule)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
