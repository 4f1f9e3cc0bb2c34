import { holidaySchema } from '@punchline/rules/schemas/holidays';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useDeleteHoliday, useSaveHoliday } from '../../api/holidays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import DeleteButton from '../ui/DeleteButton.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function HolidaySheet({ holiday: { id, name, date }, onSaved, onClose }) {
  const { t } = useTranslation('schedules');
  const form = useSchemaForm(holidaySchema, { name, date, clientId: uuid() });
  const save = useSaveHoliday(id, { form, onSuccess: onSaved });
  const remove = useDeleteHoliday({ onSuccess: onClose });

  return (
    <FormSheet
      title={t(id ? 'holidays.edit' : 'holidays.new')}
      form={form}
      write={save}
      onClose={onClose}
    >
      <Field name="name" label={t('fields.name')} kind="name" />
      <Field name="date" as={DateField} label={t('holidays.date')} hint={t('holidays.rule')} />
      {id && (
        <DeleteButton
          label={t('holidays.delete')}
          title={t('delete.title', { name })}
          message={t('holidays.deleteMessage')}
          busy={remove.isPending}
          onDelete={() => remove.mutate(id)}
        />
      )}
    </FormSheet>
  );
}
