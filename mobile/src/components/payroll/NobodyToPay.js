import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState.js';

export default function NobodyToPay() {
  const { t } = useTranslation('payroll');
  return (
    <EmptyState icon="people-outline" title={t('nobody.title')} message={t('nobody.message')} />
  );
}
