import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ListRow from '../ui/ListRow.js';

export default function MonthToLockRow({ month }) {
  const navigation = useNavigation();
  const { t } = useTranslation('payroll');
  const format = useFormat();
  return (
    <ListRow
      icon="lock-closed-outline"
      tone="warning"
      title={t('close.ended', { month: format.month(month) })}
      detail={t('close.checkAndLock')}
      onPress={() => navigation.navigate('MonthClose', { month })}
    />
  );
}
