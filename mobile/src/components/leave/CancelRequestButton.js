import { useTranslation } from 'react-i18next';
import { useLeaveAction } from '../../api/leave.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function CancelRequestButton({ request }) {
  const { t } = useTranslation('leave');
  const confirm = useConfirm();
  const lineOf = useLeaveLine();
  const cancel = useLeaveAction(request.id, 'cancel');

  async function ask() {
    const question = {
      title: t('cancel.question'),
      message: lineOf(request),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
    };
    if (await confirm(question)) cancel.mutate({});
  }

  return (
    <Button
      variant="soft"
      tone="danger"
      label={t('cancel.action')}
      busy={cancel.isPending}
      onPress={ask}
    />
  );
}
