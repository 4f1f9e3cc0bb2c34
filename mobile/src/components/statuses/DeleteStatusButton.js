import { useTranslation } from 'react-i18next';
import { useDeleteStatus } from '../../api/statuses.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';

export default function DeleteStatusButton({ status, leadCount, onDeleted, onInUse }) {
  const { t } = useTranslation('statuses');
  const confirm = useConfirm();
  const remove = useDeleteStatus(status.id, {
    onSuccess: onDeleted,
    onRefused({ code, leadCount }) {
      if (code !== 'status_in_use') return false;
      onInUse(leadCount);
      return true;
    },
  });

  async function askToDelete() {
    const title = t('deleteQuestion', { name: status.name });
    // One with leads is refused, and is asked about when its leads are moved.
    if (leadCount > 0 || (await confirm({ title, confirmLabel: t('common:actions.delete') })))
      remove.mutate();
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      icon="trash-outline"
      label={t('delete')}
      busy={remove.isPending}
      onPress={askToDelete}
    />
  );
}
