import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../api/people.js';
import { useOutbox } from '../../store/OutboxContext.js';
import { useSession } from '../../store/SessionContext.js';
import Banner from '../ui/Banner.js';

const HAND_OVER = {
  message: 'accounts:deletion.lastAdmin',
  label: 'accounts:deletion.chooseAdmin',
  screen: 'People',
};
const KEEP_DATA = {
  message: 'accounts:deletion.lastPerson',
  label: 'backups:title',
  screen: 'Backups',
};

export default function DeletionWarnings() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { user, isAdmin } = useSession();
  const others = usePeople().data?.filter(({ id, active }) => active && id !== user.id);
  const isLastAdmin = isAdmin && others?.every(({ role }) => role !== 'admin');
  const firstStep = others?.length > 0 ? HAND_OVER : KEEP_DATA;
  const hasUnsent = useOutbox().entries.length > 0;
  return (
    <>
      {isLastAdmin && (
        <Banner
          tone="warning"
          icon="warning"
          message={t(firstStep.message)}
          action={{
            label: t(firstStep.label),
            onPress: () => navigation.navigate(firstStep.screen),
          }}
        />
      )}
      {hasUnsent && <Banner tone="warning" icon="warning" message={t('deletion.unsent')} />}
    </>
  );
}
