import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';
import RequestStatusChip from './RequestStatusChip.js';
import { TYPE_ICONS } from './looks.js';
import { withLength } from './useLeaveLine.js';

const WIDTH_WITH_ICON = 360;

export default function LeaveRow({ request }) {
  const { id, type, start, end, days, hasNoReviewer } = request;
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  return (
    <ListRow
      icon={width / fontScale >= WIDTH_WITH_ICON && TYPE_ICONS[type]}
      title={format.range(start, end)}
      detail={withLength(t(`types.${type}`), days, t)}
      trailing={<RequestStatusChip request={request} />}
      onPress={() => navigation.navigate('LeaveDetail', { id })}
    >
      {hasNoReviewer && (
        <Text variant="chip" color="warning">
          {t('noReviewer.chip')}
        </Text>
      )}
    </ListRow>
  );
}
