import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionContext.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import OwnerFields from './OwnerFields.js';
import StatusFields from './StatusFields.js';
import ValueField from './ValueField.js';
import { useSourceOptions } from './useLeadOptions.js';

export default function LeadFields({ isBlank, ownerName, contactWarning }) {
  const { t } = useTranslation('leads');
  const { isManager } = useSession();
  const sources = useSourceOptions();
  return (
    <>
      <Field
        name="name"
        label={t('fields.name')}
        kind="name"
        autoFocus={isBlank}
        hint={isBlank && t('nameIsEnough')}
      />
      <Field name="company" label={t('fields.company')} kind="name" />
      <Field name="phone" label={t('fields.phone')} kind="phone" />
      <Field name="email" label={t('fields.email')} kind="email" />
      {contactWarning}
      <Field name="source" as={ChoiceChips} label={t('fields.source')} options={sources} />
      <ValueField label={t('fields.value')} />
      <StatusFields />
      {isManager && <OwnerFields ownerName={ownerName} />}
      <Field name="notes" label={t('fields.notes')} multiline />
    </>
  );
}
