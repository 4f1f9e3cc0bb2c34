import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServerOptions } from '../../api/accounts.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';

export default function NewHereCard() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const isSignUpOpen = useServerOptions().data?.signUpOpen !== false;
  return (
    <ListCard>
      <ListRow
        icon="ticket-outline"
        title={t('signIn.join')}
        onPress={() => navigation.navigate('Join')}
      />
      {isSignUpOpen && (
        <ListRow
          icon="business-outline"
          title={t('signIn.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      )}
    </ListCard>
  );
}
