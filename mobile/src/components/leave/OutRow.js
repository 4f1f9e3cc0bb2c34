import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';
import { OUT_LOOKS } from './looks.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function OutRow({ row }) {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const lineOf = useLeaveLine();
  const { requestId, name, type, status, dates, portion } = row;
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={lineOf({ start: dates[0], end: dates.at(-1), days: dates.length * portion })}
        onPress={() => navigation.navigate('LeaveDetail', { id: requestId })}
      >
        <Text variant="chip" color={OUT_LOOKS[status].tone}>
          {`${t(`types.${type}`)} · ${t(`statuses.${status}`)}`}
        </Text>
      </ListRow>
    </Card>
  );
}
