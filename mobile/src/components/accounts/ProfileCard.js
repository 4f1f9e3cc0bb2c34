import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionContext.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import ListRow from '../ui/ListRow.js';

export default function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={user.name} size={52} />}
        title={user.name}
        detail={user.email}
        trailing={<Chip tone="primary" label={t(`roles.${user.role}`)} />}
        onPress={() => navigation.navigate('Profile')}
      />
    </Card>
  );
}
