import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import Row from './Row.js';

export default function ReviewButtons({ onApprove, onReject, busy }) {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      <Button
        grow
        variant="soft"
        tone="danger"
        label={t('actions.reject')}
        disabled={busy}
        onPress={onReject}
      />
      <Button grow tone="success" label={t('actions.approve')} busy={busy} onPress={onApprove} />
    </Row>
  );
}
