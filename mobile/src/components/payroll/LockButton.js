import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useLockMonth } from '../../api/payroll.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';
import { countUnresolved } from './countUnresolved.js';

export default function LockButton({ review }) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const confirm = useConfirm();
  const lock = useLockMonth();

  async function askThenLock() {
    const count = countUnresolved(review);
    const isSure = await confirm({
      title: t('lock.title', { month: format.month(review.month) }),
      message: count ? t('lock.despite', { count }) : t('lock.message'),
      confirmLabel: t(count ? 'lock.anyway' : 'lock.confirm'),
      tone: 'primary',
    });
    if (isSure) lock.mutate({ month: review.month, clientId: uuid() });
  }

  return (
    <Button
      icon="lock-closed"
      label={t('lock.button')}
      busy={lock.isPending}
      onPress={askThenLock}
    />
  );
}
