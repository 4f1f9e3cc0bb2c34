import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import RequestStatusChip from './RequestStatusChip.js';
import { TYPE_ICONS } from './looks.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function LeaveRow({ request }) {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const lineOf = useLeaveLine();
  return (
    <ListRow
      icon={TYPE_ICONS[request.type]}
      title={lineOf(request)}
      onPress={() => navigation.navigate('LeaveDetail', { id: request.id })}
    >
      <Row wrap spread gap="xs">
        <Text variant="caption" color="muted">
          {t(`types.${request.type}`)}
        </Text>
        <RequestStatusChip request={request} />
      </Row>
      {request.hasNoReviewer && (
        <Text variant="chip" color="warning">
          {t('noReviewer.chip')}
        </Text>
      )}
    </ListRow>
  );
}
