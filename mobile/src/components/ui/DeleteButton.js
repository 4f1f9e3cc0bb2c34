import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from './Button.js';

/** Asks the question in `title` and `message`, and calls `onDelete` on a yes. */
export default function DeleteButton({ title, message, confirmLabel, onDelete, ...button }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const question = { title, message, confirmLabel: confirmLabel ?? t('actions.delete') };
  return (
    <Button
      variant="plain"
      tone="danger"
      icon="trash-outline"
      onPress={async () => (await confirm(question)) && onDelete()}
      {...button}
    />
  );
}
