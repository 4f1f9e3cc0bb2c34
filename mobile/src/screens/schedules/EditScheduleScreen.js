import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../api/schedules.js';
import EditScheduleForm from '../../components/schedules/EditScheduleForm.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function EditScheduleScreen({ route }) {
  const { t } = useTranslation('schedules');
  const schedule = useSchedule(route.params.id);
  if (schedule.data) return <EditScheduleForm schedule={schedule.data} />;
  return (
    <Screen title={t('edit')}>
      <QueryState query={schedule} />
    </Screen>
  );
}
