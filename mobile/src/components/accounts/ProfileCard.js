import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionContext.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';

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
        accessibilityHint={t('accounts:profile.title')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Row>
          <Chip tone="primary" label={t(`roles.${user.role}`)} />
        </Row>
      </ListRow>
    </Card>
  );
}
