import { holidaySchema } from '@punchline/rules/schemas/holidays';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useDeleteHoliday, useSaveHoliday } from '../../api/holidays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function HolidaySheet({ holiday: { id, name, date }, onSaved, onClose }) {
  const { t } = useTranslation('schedules');
  const confirm = useConfirm();
  const form = useSchemaForm(holidaySchema, { name, date, clientId: uuid() });
  const save = useSaveHoliday(id, { form, onSuccess: onSaved });
  const remove = useDeleteHoliday({ onSuccess: onClose });

  async function askToDelete() {
    const question = {
      title: t('delete.title', { name }),
      message: t('holidays.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    };
    if (await confirm(question)) remove.mutate(id);
  }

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
        <Button
          label={t('holidays.delete')}
          icon="trash-outline"
          variant="plain"
          tone="danger"
          busy={remove.isPending}
          onPress={askToDelete}
        />
      )}
    </FormSheet>
  );
}
