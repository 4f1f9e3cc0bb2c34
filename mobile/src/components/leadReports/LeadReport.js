import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeadReport } from '../../api/leadReports.js';
import NoLeadsYet from '../leads/NoLeadsYet.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import { presetRange } from '../ui/RangeField.js';
import LeadFigures from './LeadFigures.js';
import ReportFilters from './ReportFilters.js';
import ScorecardLink from './ScorecardLink.js';

const isEmpty = ({ created, won, lost }) => created + won + lost === 0;

export default function LeadReport() {
  const { t } = useTranslation('leadReports');
  const [range, setRange] = useState(presetRange('allTime'));
  const [ownerId, setOwnerId] = useState(undefined);
  const filters = { from: range.from, to: range.to, ownerId };
  const query = useLeadReport(filters);
  const isNarrowed = Boolean(range.from || ownerId);

  if (!isNarrowed && query.data && isEmpty(query.data))
    return <NoLeadsYet icon="bar-chart-outline" message={t('empty.noLeads')} />;

  const nothingMatches = (
    <EmptyState icon="bar-chart-outline" title={t('empty.title')} message={t('empty.message')} />
  );
  return (
    <>
      <ReportFilters range={range} ownerId={ownerId} onRange={setRange} onOwner={setOwnerId} />
      <QueryState query={query}>
        {(report) =>
          isEmpty(report) ? nothingMatches : <LeadFigures report={report} filters={filters} />
        }
      </QueryState>
      <ScorecardLink period={range.preset} />
    </>
  );
}
