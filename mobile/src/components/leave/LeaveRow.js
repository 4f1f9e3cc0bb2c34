import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import Chip from '../ui/Chip.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import LeaveStatusChip from './LeaveStatusChip.js';
import { TYPE_ICONS } from './looks.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function LeaveRow({ request }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const lineOf = useLeaveLine();
  return (
    <ListRow
      icon={TYPE_ICONS[request.type]}
      title={t(`types.${request.type}`)}
      detail={lineOf(request)}
      onPress={() => navigation.navigate('LeaveDetail', { id: request.id })}
    >
      <Row wrap gap="xs" style={styles.chips}>
        <LeaveStatusChip request={request} />
        {request.hasNoReviewer && <Chip label={t('noReviewer.chip')} />}
      </Row>
    </ListRow>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ chips: { marginTop: spacing.xs } }));
