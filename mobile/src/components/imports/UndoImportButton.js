import { useTranslation } from 'react-i18next';
import { useUndoImport } from '../../api/imports.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';

export default function UndoImportButton({ id }) {
  const { t } = useTranslation('imports');
  const confirm = useConfirm();
  const undo = useUndoImport(id);

  async function ask() {
    const confirmed = await confirm({
      title: t('undo.title'),
      message: t('undo.message'),
      confirmLabel: t('undo.confirm'),
      tone: 'danger',
    });
    if (confirmed) undo.mutate();
  }

  return (
    <Button
      variant="soft"
      tone="danger"
      icon="arrow-undo-outline"
      label={t('undo.action')}
      busy={undo.isPending}
      onPress={ask}
    />
  );
}
