import { STATUS_COLORS, STATUS_KINDS, newStatusSchema } from '@punchline/rules/schemas/statuses';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSaveStatus } from '../../api/statuses.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Banner from '../ui/Banner.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import ColorField from './ColorField.js';
import DeleteStatusButton from './DeleteStatusButton.js';

/** Changes a `status`, or makes one of `{}`. `onInUse(leadCount)` hears of a blocked delete. */
export default function StatusSheet({ status, leadCount, onInUse, onClose }) {
  const { t } = useTranslation('statuses');
  const { id, name = '', kind = 'open', color = STATUS_COLORS.violet } = status;
  const [clientId] = useState(() => uuid());
  const form = useSchemaForm(newStatusSchema, { name, kind, color, clientId });
  const save = useSaveStatus(id, { form, onSuccess: onClose });
  const chosenKind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormSheet title={t(id ? 'edit' : 'new')} form={form} write={save} onClose={onClose}>
      <Field name="name" label={t('fields.name')} />
      <Field
        name="kind"
        as={ChoiceChips}
        label={t('fields.kind')}
        hint={t(`kindHints.${chosenKind}`)}
        options={STATUS_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      {chosenKind !== kind && leadCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('kindWarning', { count: leadCount, kind: t(`kinds.${chosenKind}`) })}
        />
      )}
      <Field name="color" as={ColorField} label={t('fields.color')} />
      {id && (
        <DeleteStatusButton
          status={status}
          leadCount={leadCount}
          onDeleted={onClose}
          onInUse={onInUse}
        />
      )}
    </FormSheet>
  );
}
