import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';
import SelectField from '../ui/SelectField.js';
import LostReasonField from './LostReasonField.js';
import ValueField from './ValueField.js';
import { useStatusOptions } from './useLeadOptions.js';

/** A form's `statusId`, with its `lostReason` while lost and, if it `offersValue`, its `value` while won. */
export default function StatusFields({ offersValue }) {
  const { t } = useTranslation('leads');
  const { setValue } = useFormContext();
  const statuses = useStatusOptions();
  const statusId = useWatch({ name: 'statusId' });
  const kindOf = (id) => statuses.find(({ value }) => value === id)?.kind;

  function choose(id) {
    setValue('statusId', id, { shouldDirty: true, shouldValidate: true });
    if (kindOf(id) !== 'lost') setValue('lostReason', '');
    if (offersValue && kindOf(id) !== 'won') setValue('value', '');
  }

  return (
    <>
      <Field
        name="statusId"
        as={SelectField}
        label={t('fields.statusId')}
        options={statuses}
        onChange={choose}
      />
      {kindOf(statusId) === 'lost' && <Field name="lostReason" as={LostReasonField} />}
      {offersValue && kindOf(statusId) === 'won' && (
        <ValueField label={t('won.value')} hint={t('won.hint')} />
      )}
    </>
  );
}
