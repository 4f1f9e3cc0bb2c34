import { workplaceSchema } from '@punchline/rules/schemas/workplaces';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useDeleteWorkplace, useSaveWorkplace } from '../../api/workplaces.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import DeleteButton from '../ui/DeleteButton.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import PositionField from './PositionField.js';

export default function WorkplaceSheet({ workplace, onClose }) {
  const { id, name = '', radius = 150, lat = null, lng = null } = workplace;
  const { t } = useTranslation('clock');
  const form = useSchemaForm(workplaceSchema, { name, radius, lat, lng, clientId: uuid() });
  const save = useSaveWorkplace(id, { form, onSuccess: onClose });
  const remove = useDeleteWorkplace({ onSuccess: onClose });

  return (
    <FormSheet title={id ? name : t('workplaces.new')} form={form} write={save} onClose={onClose}>
      <Field name="name" label={t('workplaces.name')} kind="name" />
      <PositionField />
      <Field name="radius" label={t('workplaces.radius')} kind="integer" />
      {id && (
        <DeleteButton
          label={t('workplaces.delete')}
          title={t('workplaces.deleteTitle', { name })}
          message={t('workplaces.deleteMessage')}
          busy={remove.isPending}
          onDelete={() => remove.mutate(id)}
        />
      )}
    </FormSheet>
  );
}
