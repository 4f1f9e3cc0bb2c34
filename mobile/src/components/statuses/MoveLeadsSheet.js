import { statusRemovalSchema } from '@punchline/rules/schemas/statuses';
import { useTranslation } from 'react-i18next';
import { useDeleteStatus, useStatuses } from '../../api/statuses.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Banner from '../ui/Banner.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

/** Says why a status cannot be deleted yet, and offers the way out. */
export default function MoveLeadsSheet({ status, leadCount, onClose }) {
  const { t } = useTranslation('statuses');
  const others = useStatuses().data.filter(({ id }) => id !== status.id);
  const sameKind = others.find(({ kind }) => kind === status.kind);
  const form = useSchemaForm(statusRemovalSchema, { moveTo: sameKind?.id ?? '' });
  const remove = useDeleteStatus(status.id, { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('inUse.title', { name: status.name })}
      form={form}
      write={remove}
      submitLabel={t('inUse.submit')}
      submitTone="danger"
      hasEdits={false}
      onClose={onClose}
    >
      <Banner tone="warning" icon="warning" message={t('inUse.message', { count: leadCount })} />
      <Field
        name="moveTo"
        as={ChoiceChips}
        label={t('inUse.moveTo')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormSheet>
  );
}
