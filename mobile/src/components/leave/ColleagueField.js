import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssigneeOptions } from '../leads/useLeadOptions.js';
import Field from '../ui/Field.js';
import SelectField from '../ui/SelectField.js';

export default function ColleagueField({ exceptId }) {
  const { t } = useTranslation('leave');
  const colleagues = useAssigneeOptions().filter(({ value }) => value !== exceptId);
  if (useWatch({ name: 'handover' }) !== 'colleague') return null;
  return (
    <Field name="ownerId" as={SelectField} label={t('handover.colleague')} options={colleagues} />
  );
}
