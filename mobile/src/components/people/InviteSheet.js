import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useServices } from '../../store/ServicesContext.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import HeroCard from '../ui/HeroCard.js';
import Sheet from '../ui/Sheet.js';
import Text from '../ui/Text.js';

export default function InviteSheet({ invite, onClose }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { shareText } = useServices();
  const { organisation, serverUrl } = useSession();
  const code = `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`;
  const share = () =>
    shareText(t('invite.message', { organisation: organisation.name, serverUrl, code }));
  return (
    <Sheet title={t('invite.ready')} onClose={onClose}>
      <HeroCard>
        <Text selectable variant="display" color="onBrand" centered>
          {code}
        </Text>
        <Text color="onBrandMuted" centered>
          {t('invite.validUntil', { when: format.dateTime(invite.expiresAt) })}
        </Text>
      </HeroCard>
      <Button icon="share-outline" label={t('common:actions.share')} onPress={share} />
    </Sheet>
  );
}
