import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner.js';

/** Opens the duplicate, unless it is given another `action`. */
export default function DuplicateBanner({ duplicate, action }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  if (!duplicate) return null;
  const open = {
    label: t('duplicates.open'),
    onPress: () => navigation.push('Lead', { id: duplicate.id }),
  };
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      message={t('duplicates.warning', duplicate)}
      action={action ?? open}
    />
  );
}
