import { useTranslation } from 'react-i18next';
import { useAttendanceReport } from '../../api/attendanceReports.js';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';

/** Someone who is deactivated cannot clock out, and an open session counts no hours. */
export default function ClockedInWarning({ userId }) {
  const { t } = useTranslation('people');
  const { data } = useAttendanceReport({ date: useFormat().today(), only: 'clockedIn' });
  if (!data?.rows.some((row) => row.userId === userId)) return null;
  return <Banner tone="warning" icon="warning" message={t('activation.clockedIn')} />;
}
