import { useTranslation } from 'react-i18next';
import { useTeamToday } from '../../api/attendanceReports.js';
import Banner from '../ui/Banner.js';

export default function StillInBanner() {
  const { t } = useTranslation('payroll');
  const count = useTeamToday().data?.headcount.clockedIn;
  if (!count) return null;
  return <Banner tone="warning" icon="time" message={t('export.stillIn', { count })} />;
}
