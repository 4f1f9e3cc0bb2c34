import { useTranslation } from 'react-i18next';
import { useDeleteWebForm } from '../../api/leadForms.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';

export default function DeleteWebFormButton({ webForm: { id, name }, onDeleted }) {
  const { t } = useTranslation('leadForms');
  const confirm = useConfirm();
  const remove = useDeleteWebForm({ onSuccess: onDeleted });

  async function deleteIfSure() {
    const question = {
      title: t('delete.question', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
    };
    if (await confirm(question)) remove.mutate(id);
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      icon="trash-outline"
      label={t('delete.action')}
      busy={remove.isPending}
      onPress={deleteIfSure}
    />
  );
}
