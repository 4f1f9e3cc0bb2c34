import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerOptions } from '../../api/accounts.js';
import { useSession } from '../../store/SessionContext.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import EmailSheet from './EmailSheet.js';
import NameSheet from './NameSheet.js';
import VerifySheet from './VerifySheet.js';

export default function DetailsCard() {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const canVerify = useServerOptions().data?.mailsCodes && !user.emailVerified;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <Section title={t('profile.details')}>
      <ListCard>
        <ListRow
          icon="person-outline"
          title={t('fields.name')}
          detail={user.name}
          onPress={() => setSheet('name')}
        />
        <ListRow
          icon="mail-outline"
          title={t(user.emailVerified ? 'profile.verifiedEmail' : 'fields.email')}
          detail={user.email}
          onPress={() => setSheet('email')}
        />
        {canVerify && (
          <ListRow
            icon="shield-checkmark-outline"
            tone="warning"
            title={t('verify.title')}
            detail={t('verify.why')}
            onPress={() => setSheet('verify')}
          />
        )}
      </ListCard>
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'email' && <EmailSheet onClose={close} />}
      {sheet === 'verify' && <VerifySheet onVerified={close} onClose={close} />}
    </Section>
  );
}
