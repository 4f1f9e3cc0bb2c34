import { MONDAY_TO_FRIDAY, usualEnd } from '@punchline/rules/attendance/shifts';
import { DEFAULT_BREAK_AFTER_HOURS, scheduleSchema } from '@punchline/rules/schemas/schedules';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useCreateSchedule } from '../../api/schedules.js';
import ScheduleFields from '../../components/schedules/ScheduleFields.js';
import Field from '../../components/ui/Field.js';
import FormScreen from '../../components/ui/FormScreen.js';
import SwitchField from '../../components/ui/SwitchField.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';

export default function NewScheduleScreen({ navigation, route }) {
  const { t } = useTranslation('schedules');
  const { workStart } = useSession().organisation;
  const forEveryone = Boolean(route.params?.forEveryone);
  const form = useSchemaForm(scheduleSchema, {
    name: forEveryone ? t('everyone.name') : '',
    workdays: MONDAY_TO_FRIDAY,
    start: workStart,
    end: usualEnd(workStart),
    turnover: null,
    breakMin: 0,
    breakAfterHours: DEFAULT_BREAK_AFTER_HOURS,
    forEveryone,
    clientId: uuid(),
  });
  const create = useCreateSchedule({ form });
  return (
    <FormScreen
      title={t('new')}
      form={form}
      write={create}
      onSaved={({ id }) =>
        create.variables.forEveryone ? navigation.goBack() : navigation.replace('Schedule', { id })
      }
    >
      <ScheduleFields>
        <Field
          name="forEveryone"
          as={SwitchField}
          label={t('everyone.label')}
          hint={t('everyone.hint')}
        />
      </ScheduleFields>
    </FormScreen>
  );
}
