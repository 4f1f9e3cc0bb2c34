import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../store/OutboxContext.js';
import Banner from '../ui/Banner.js';

/** Says when lead changes were refused or are waiting, and is nothing otherwise. */
export default function UnsentBanner() {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { entries } = useOutbox('leads');
  if (entries.length === 0) return null;
  const count = entries.filter(({ state }) => state === 'refused').length;
  const action = { label: t('unsent.review'), onPress: () => navigation.navigate('UnsentLeads') };
  return count > 0 ? (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={t('unsent.refused', { count })}
      action={action}
    />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={t('unsent.waiting', { count: entries.length })}
      action={action}
    />
  );
}
