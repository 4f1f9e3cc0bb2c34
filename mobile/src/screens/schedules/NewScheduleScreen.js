import {
  DEFAULT_BREAK_AFTER_HOURS,
  MONDAY_TO_FRIDAY,
  scheduleSchema,
} from '@punchline/rules/schemas/schedules';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useCreateSchedule } from '../../api/schedules.js';
import ScheduleFields from '../../components/schedules/ScheduleFields.js';
import FormScreen from '../../components/ui/FormScreen.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function NewScheduleScreen({ navigation }) {
  const { t } = useTranslation('schedules');
  const form = useSchemaForm(scheduleSchema, {
    name: '',
    workdays: MONDAY_TO_FRIDAY,
    start: '09:00',
    end: '17:00',
    turnover: null,
    breakMin: 0,
    breakAfterHours: DEFAULT_BREAK_AFTER_HOURS,
    clientId: uuid(),
  });
  const create = useCreateSchedule({ form });
  return (
    <FormScreen
      title={t('new')}
      form={form}
      write={create}
      onSaved={({ id }) => navigation.replace('Schedule', { id })}
    >
      <ScheduleFields />
    </FormScreen>
  );
}
