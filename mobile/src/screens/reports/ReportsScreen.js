import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import LeadReport from '../../components/leadReports/LeadReport.js';
import AttendanceReport from '../../components/reports/AttendanceReport.js';
import Screen from '../../components/ui/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';

export default function ReportsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showsLeads = route.params?.section === 'leads';

  // A tile's filter outlasts a look at someone's calendar, but not a visit to another tab.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (routes[index].key !== route.key) navigation.setParams({ only: undefined });
      }),
    [navigation, route.key],
  );

  const sections = (
    <SegmentedTabs
      options={[
        { value: 'attendance', label: t('tabs.Attendance') },
        { value: 'leads', label: t('tabs.Leads') },
      ]}
      value={showsLeads ? 'leads' : 'attendance'}
      onChange={(section) => navigation.setParams({ section })}
    />
  );
  return (
    <Screen title={t('tabs.Reports')} toolbar={sections} scroll={showsLeads}>
      {showsLeads ? <LeadReport /> : <AttendanceReport />}
    </Screen>
  );
}
