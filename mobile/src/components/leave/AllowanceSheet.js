import { allowanceSchema } from '@punchline/rules/schemas/leave';
import { useTranslation } from 'react-i18next';
import { useSetAllowance } from '../../api/leave.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';

export default function AllowanceSheet({ balance, onClose }) {
  const { userId, year, personalDays, organisationDays } = balance;
  const { t } = useTranslation('leave');
  const format = useFormat();
  const form = useSchemaForm(allowanceSchema, { userId, fromYear: year, days: personalDays ?? '' });
  const save = useSetAllowance({ form, onSuccess: onClose });
  return (
    <FormSheet title={t('allowance.title')} form={form} write={save} onClose={onClose}>
      <Text color="muted">{t('allowance.message', { year })}</Text>
      <Field
        name="days"
        label={t('allowance.days')}
        hint={t('allowance.hint', { days: organisationDays })}
        placeholder={format.number(organisationDays)}
        kind="decimal"
      />
    </FormSheet>
  );
}
