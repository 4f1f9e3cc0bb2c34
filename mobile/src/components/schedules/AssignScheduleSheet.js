import { scheduleAssignmentSchema } from '@punchline/rules/schemas/schedules';
import { useTranslation } from 'react-i18next';
import { useAssignSchedule, useSchedules } from '../../api/schedules.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import EffectiveFromField from '../organisation/EffectiveFromField.js';
import PreviewSheet from '../organisation/PreviewSheet.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import SelectField from '../ui/SelectField.js';
import { levelOf, scheduleRow } from './scheduleWords.js';

/** `holder` is `{ userId?, teamId?, name? }`, and `scheduleId` is the choice to start from. */
export default function AssignScheduleSheet({ holder, scheduleId, onClose }) {
  const { t } = useTranslation('schedules');
  const format = useFormat();
  const { data: schedules = [] } = useSchedules();
  const form = useSchemaForm(scheduleAssignmentSchema, {
    ...holder,
    scheduleId,
    effectiveFrom: null,
  });
  const assign = useAssignSchedule({ form, onSuccess: onClose });

  const none = { value: null, label: t(`none.${levelOf(holder)}`) };
  const options = schedules.map((schedule) => ({
    value: schedule.id,
    label: schedule.name,
    detail: scheduleRow(schedule, format).detail,
  }));
  return (
    <>
      <FormSheet
        title={holder.name ?? t('assign.title')}
        form={form}
        write={assign}
        onClose={onClose}
      >
        <Field
          name="scheduleId"
          as={SelectField}
          label={t('schedule')}
          options={[none, ...options]}
        />
        <EffectiveFromField mayBeAhead />
      </FormSheet>
      {assign.preview && <PreviewSheet {...assign.preview} />}
    </>
  );
}
