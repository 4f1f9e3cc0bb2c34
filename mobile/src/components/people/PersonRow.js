import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../ui/Avatar.js';
import Chip from '../ui/Chip.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import { describePlace } from './describePlace.js';

export default function PersonRow({ person }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      detail={describePlace(t, person, person.staffNumber)}
      onPress={() => navigation.push('Person', { id: person.id })}
    >
      {!person.active && (
        <Row>
          <Chip label={t('person.deactivated')} />
        </Row>
      )}
    </ListRow>
  );
}
