import { scheduleSchema } from '@punchline/rules/schemas/schedules';
import { useTranslation } from 'react-i18next';
import { useUpdateSchedule } from '../../api/schedules.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import EffectiveFromField from '../organisation/EffectiveFromField.js';
import PreviewSheet from '../organisation/PreviewSheet.js';
import FormScreen from '../ui/FormScreen.js';
import ScheduleFields from './ScheduleFields.js';

export default function EditScheduleForm({ schedule: { id, holders, ...schedule } }) {
  const { t } = useTranslation('schedules');
  const form = useSchemaForm(scheduleSchema, { ...schedule, effectiveFrom: null });
  const update = useUpdateSchedule(id, { form });
  return (
    <FormScreen title={t('edit')} form={form} write={update}>
      <ScheduleFields />
      <EffectiveFromField />
      {update.preview && <PreviewSheet {...update.preview} />}
    </FormScreen>
  );
}
