import { adjustmentFormSchema } from '@punchline/rules/schemas/leave';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useAdjustBalance } from '../../api/leave.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';

export default function AdjustmentSheet({ balance: { userId, userName, year }, onClose }) {
  const { t } = useTranslation('leave');
  const form = useSchemaForm(adjustmentFormSchema, {
    userId,
    year,
    sign: 1,
    days: '',
    reason: '',
    clientId: uuid(),
  });
  const adjust = useAdjustBalance({ form, onSuccess: onClose });
  const signs = [
    { value: 1, icon: 'add', label: t('adjust.add') },
    { value: -1, icon: 'remove', label: t('adjust.remove') },
  ];
  return (
    <FormSheet title={t('adjust.title')} form={form} write={adjust} onClose={onClose}>
      <Text color="muted">{t('adjust.message', { year })}</Text>
      <Field name="sign" as={ChoiceChips} label={t('adjust.title')} hideLabel options={signs} />
      <Field name="days" label={t('fields.days')} kind="decimal" />
      <Field
        name="reason"
        label={t('fields.reason')}
        hint={t('fields.readBy', { name: userName })}
      />
    </FormSheet>
  );
}
