import { useTranslation } from 'react-i18next';
import { useAttendanceReport } from '../../api/attendanceReports.js';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';

export const useWhoIsIn = () =>
  useAttendanceReport({ date: useFormat().today(), only: 'clockedIn' });

/** Someone who is deactivated cannot clock out, and an open session counts no hours. */
export default function ClockedInWarning({ userId }) {
  const { t } = useTranslation('people');
  const { data } = useWhoIsIn();
  if (!data?.rows.some((row) => row.userId === userId)) return null;
  return <Banner tone="warning" icon="warning" message={t('activation.clockedIn')} />;
}
