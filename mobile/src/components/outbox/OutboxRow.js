import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useOutbox } from '../../store/OutboxContext.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Chip from '../ui/Chip.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';

/** Marks its children as pending or refused for as long as they have an outbox `entry`. */
export default function OutboxRow({ entry, children }) {
  const { t } = useTranslation('outbox');
  const { retry, discard } = useOutbox();
  const confirmDiscard = useConfirmDiscard();
  return (
    <Stack gap="sm">
      {children}
      {entry?.state === 'pending' && (
        <Row>
          <Chip tone="warning" icon="cloud-upload-outline" label={t('pending')} />
        </Row>
      )}
      {entry?.state === 'refused' && (
        <>
          <Banner
            tone="danger"
            icon="alert-circle"
            message={t('refused', {
              cause: Object.values(entry.error.fields ?? {})[0] ?? entry.error.message,
            })}
          />
          <Row align="stretch">
            <Button
              grow
              variant="soft"
              tone="danger"
              label={t('common:discard.confirm')}
              onPress={async () => (await confirmDiscard()) && discard(entry.id)}
            />
            <Button
              grow
              variant="soft"
              label={t('common:actions.retry')}
              onPress={() => retry(entry.id)}
            />
          </Row>
        </>
      )}
    </Stack>
  );
}
