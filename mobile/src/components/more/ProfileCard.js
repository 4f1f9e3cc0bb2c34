import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionContext.js';
import { describePlace } from '../people/describePlace.js';
import PersonHeroCard from '../people/PersonHeroCard.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

export default function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Touchable
      accessibilityHint={t('accounts:profile.title')}
      onPress={() => navigation.navigate('Profile')}
    >
      <PersonHeroCard
        person={user}
        place={describePlace(t, user, user.staffNumber)}
        trailing={<Icon name="chevron-forward" size={18} color="onBrand" />}
      />
    </Touchable>
  );
}
