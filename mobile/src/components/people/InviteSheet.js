import { groupedCode, inviteLink } from '@punchline/rules/inviteLinks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerOptions } from '../../api/accounts.js';
import { useInvite, useRevokeInvite } from '../../api/invites.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useServices } from '../../store/ServicesContext.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import DeleteButton from '../ui/DeleteButton.js';
import HeroCard from '../ui/HeroCard.js';
import Sheet from '../ui/Sheet.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';
import { describePlace } from './describePlace.js';
import InviteMailSheet from './InviteMailSheet.js';

export default function InviteSheet({ invite, onClose }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { shareText } = useServices();
  const { organisation, serverUrl } = useSession();
  const canMail = useServerOptions().data?.mailsInvites;
  const revoke = useRevokeInvite({ onSuccess: onClose });
  const [mailing, setMailing] = useState(false);
  const code = groupedCode(invite.code);
  const link = invite.link ?? inviteLink(serverUrl, invite.code);
  const joiner = useInvite(invite.id).data?.usedByName;

  useEffect(() => {
    if (!joiner) return;
    onClose();
    showToast({ message: t('invite.joined', { name: joiner }) });
  }, [joiner, onClose, t]);

  const share = () =>
    shareText(t('invite.message', { organisation: organisation.name, link, code }));

  return (
    <Sheet
      title={t(invite.meantFor ? 'invite.for' : 'invite.ready', { name: invite.meantFor })}
      onClose={onClose}
    >
      <HeroCard>
        <Text variant="label" color="onBrandMuted" centered>
          {describePlace(t, invite)}
        </Text>
        <Text selectable variant="display" color="onBrand" centered>
          {code}
        </Text>
        <Text color="onBrandMuted" centered>
          {t('invite.validUntil', { when: format.dateTime(invite.expiresAt) })}
        </Text>
      </HeroCard>
      <Stack gap="sm">
        <Button icon="share-outline" label={t('invite.share')} onPress={share} />
        {canMail && (
          <Button
            variant="soft"
            icon="mail-outline"
            label={t('invite.mail')}
            onPress={() => setMailing(true)}
          />
        )}
        <DeleteButton
          label={t('invite.revoke')}
          busy={revoke.isPending}
          title={t('invite.revokeQuestion')}
          message={t('invite.revokeMessage')}
          confirmLabel={t('invite.revoke')}
          onDelete={() => revoke.mutate(invite.id)}
        />
      </Stack>
      {mailing && (
        <InviteMailSheet invite={invite} onSent={onClose} onClose={() => setMailing(false)} />
      )}
    </Sheet>
  );
}
