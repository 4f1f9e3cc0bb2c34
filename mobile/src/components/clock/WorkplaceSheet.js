import { workplaceSchema } from '@punchline/rules/schemas/workplaces';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useDeleteWorkplace, useSaveWorkplace } from '../../api/workplaces.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import PositionField from './PositionField.js';

export default function WorkplaceSheet({ workplace, onClose }) {
  const { id, name = '', radius = 150, lat = null, lng = null } = workplace;
  const { t } = useTranslation('clock');
  const confirm = useConfirm();
  const form = useSchemaForm(workplaceSchema, { name, radius, lat, lng, clientId: uuid() });
  const save = useSaveWorkplace(id, { form, onSuccess: onClose });
  const remove = useDeleteWorkplace({ onSuccess: onClose });

  async function askToDelete() {
    const question = {
      title: t('workplaces.deleteTitle', { name }),
      message: t('workplaces.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
    };
    if (await confirm(question)) remove.mutate(id);
  }

  return (
    <FormSheet title={id ? name : t('workplaces.new')} form={form} write={save} onClose={onClose}>
      <Field name="name" label={t('workplaces.name')} kind="name" />
      <PositionField />
      <Field name="radius" label={t('workplaces.radius')} kind="integer" />
      {id && (
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('workplaces.delete')}
          busy={remove.isPending}
          onPress={askToDelete}
        />
      )}
    </FormSheet>
  );
}
