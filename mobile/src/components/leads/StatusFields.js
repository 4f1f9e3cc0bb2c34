import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';
import SelectField from '../ui/SelectField.js';
import LostReasonField from './LostReasonField.js';
import { useStatusOptions } from './useLeadOptions.js';

/** A form's `statusId`, and its `lostReason` while that status is a lost one. */
export default function StatusFields() {
  const { t } = useTranslation('leads');
  const { setValue } = useFormContext();
  const statuses = useStatusOptions();
  const statusId = useWatch({ name: 'statusId' });
  const isLost = (id) => statuses.some(({ value, kind }) => value === id && kind === 'lost');

  function choose(id) {
    setValue('statusId', id, { shouldDirty: true, shouldValidate: true });
    if (!isLost(id)) setValue('lostReason', '');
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
      {isLost(statusId) && <Field name="lostReason" as={LostReasonField} />}
    </>
  );
}
