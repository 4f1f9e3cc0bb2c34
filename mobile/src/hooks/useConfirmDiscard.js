import { useTranslation } from 'react-i18next';
import { useConfirm } from '../store/ConfirmContext.js';

/** Gives a function that asks whether typed text may be thrown away. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  const { t } = useTranslation();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.keep'),
    });
}
