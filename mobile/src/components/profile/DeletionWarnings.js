import { useTranslation } from 'react-i18next';
import { usePeople } from '../../api/people.js';
import { useOutbox } from '../../store/OutboxContext.js';
import { useSession } from '../../store/SessionContext.js';
import Banner from '../ui/Banner.js';

export default function DeletionWarnings() {
  const { t } = useTranslation('accounts');
  const { user, isAdmin } = useSession();
  const others = usePeople().data?.filter(({ id, active }) => active && id !== user.id);
  const isLastAdmin = isAdmin && others?.every(({ role }) => role !== 'admin');
  const hasUnsent = useOutbox().entries.length > 0;
  return (
    <>
      {isLastAdmin && (
        <Banner
          tone="warning"
          icon="warning"
          message={t(others.length > 0 ? 'deletion.lastAdmin' : 'deletion.lastPerson')}
        />
      )}
      {hasUnsent && <Banner tone="warning" icon="warning" message={t('deletion.unsent')} />}
    </>
  );
}
