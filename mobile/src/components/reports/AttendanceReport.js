import { narrowRows } from '@punchline/rules/attendance/reportRows';
import { attendanceReportQuery } from '@punchline/rules/schemas/attendance';
import { monthOf } from '@punchline/rules/time';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendanceDownload, useAttendanceReport } from '../../api/attendanceReports.js';
import { useSession } from '../../store/SessionContext.js';
import Banner from '../ui/Banner.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import PagedList from '../ui/PagedList.js';
import SearchField from '../ui/SearchField.js';
import Stack from '../ui/Stack.js';
import PeriodPicker from './PeriodPicker.js';
import PersonReportCard from './PersonReportCard.js';
import ReportSummary from './ReportSummary.js';
import TeamFilterButton from './TeamFilterButton.js';

const SEARCH_FROM = 20;
const viewSchema = attendanceReportQuery.catch({});

/** The team table. What it shows lives in the route's params, so that Home can open it narrowed. */
export default function AttendanceReport() {
  const { navigate, setParams } = useNavigation();
  const { t } = useTranslation('reports');
  const { date, month, teamId, only } = viewSchema.parse(useRoute().params);
  const [q, setSearch] = useState('');
  const report = useAttendanceReport({ date, month, teamId });
  const download = useAttendanceDownload();
  const { isAdmin } = useSession();
  const isAlone = isAdmin && !teamId && report.data?.isToday && report.data.rows.length === 1;

  const actions = (
    <>
      <TeamFilterButton teamId={teamId} onChange={(chosen) => setParams({ teamId: chosen })} />
      <IconButton
        icon="share-outline"
        label={t('exportCsv')}
        disabled={download.isPending}
        onPress={() => download.mutate({ date, month, teamId, only, q, format: 'csv' })}
      />
    </>
  );
  const header = (
    <Stack gap="md">
      <PeriodPicker
        period={{ date, month }}
        onChange={(period) => setParams({ ...period, only: undefined })}
        actions={actions}
      />
      {report.data && (
        <ReportSummary
          report={report.data}
          only={only}
          onNarrow={(name) => setParams({ only: name })}
        />
      )}
      {isAlone && (
        <Banner
          icon="people"
          message={t('alone')}
          action={{ label: t('leave:noReviewer.invite'), onPress: () => navigate('Invite') }}
        />
      )}
      {(q !== '' || report.data?.rows.length >= SEARCH_FROM) && (
        <SearchField label={t('search')} value={q} onChange={setSearch} />
      )}
    </Stack>
  );

  return (
    <PagedList
      query={report}
      items={report.data && narrowRows(report.data.rows, { only, q })}
      keyOf={(row) => row.userId}
      header={header}
      empty={
        <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      renderItem={(row) => (
        <PersonReportCard row={row} month={month ?? monthOf(report.data.date)} isDay={!month} />
      )}
    />
  );
}
