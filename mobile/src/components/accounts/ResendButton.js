import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';
import { showToast } from '../ui/toast.js';

/** Sends `input` through `write` once more, for a new code. */
export default function ResendButton({ write, input }) {
  const { t } = useTranslation('accounts');
  const onSuccess = () => showToast({ message: t('code.resent') });
  return (
    <Button
      variant="plain"
      label={t('code.resend')}
      busy={write.isPending}
      onPress={() => write.mutate(input, { onSuccess })}
    />
  );
}
