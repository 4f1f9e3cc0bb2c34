import { useState } from 'react';
import { useLeadReport } from '../../api/leadReports.js';
import QueryState from '../ui/QueryState.js';
import { presetRange } from '../ui/RangeField.js';
import LeadFigures from './LeadFigures.js';
import ReportFilters from './ReportFilters.js';
import ScorecardLink from './ScorecardLink.js';

export default function LeadReport() {
  const [range, setRange] = useState(presetRange('allTime'));
  const [ownerId, setOwnerId] = useState(undefined);
  const filters = { from: range.from, to: range.to, ownerId };
  const query = useLeadReport(filters);
  return (
    <>
      <ReportFilters range={range} ownerId={ownerId} onRange={setRange} onOwner={setOwnerId} />
      <QueryState query={query}>
        {(report) => <LeadFigures report={report} filters={filters} />}
      </QueryState>
      <ScorecardLink />
    </>
  );
}
