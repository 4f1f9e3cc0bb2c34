import { useTranslation } from 'react-i18next';
import DetailsCard from '../../components/profile/DetailsCard.js';
import SecurityCard from '../../components/profile/SecurityCard.js';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/ui/Screen.js';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  return (
    <Screen title={t('profile.title')}>
      <DetailsCard />
      <SecurityCard />
      <Button
        variant="plain"
        tone="danger"
        icon="trash-outline"
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
