import { useTranslation } from 'react-i18next';
import { useLeadLinks } from '../../hooks/useLeadLinks.js';
import ConversionCard from './ConversionCard.js';
import LostReasonsCard from './LostReasonsCard.js';
import OutcomesCard from './OutcomesCard.js';
import PipelineCard from './PipelineCard.js';
import StatusCountsCard from './StatusCountsCard.js';

export default function LeadFigures({ report, filters }) {
  const { t } = useTranslation('leadReports');
  const links = useLeadLinks(filters);
  const basis = (name) => t(`basis.${filters.from ? 'period' : 'allTime'}.${name}`);
  const sources = report.bySource.map(({ source, ...outcome }) => ({
    ...outcome,
    id: source,
    name: t(`leads:sources.${source}`),
  }));
  const owners = report.byOwner.map(({ ownerId, ...outcome }) => ({ ...outcome, id: ownerId }));
  return (
    <>
      <ConversionCard report={report} basis={basis('closed')} onOpen={links.closed} />
      <PipelineCard report={report} basis={basis('open')} onOpen={links.created} />
      <StatusCountsCard report={report} basis={basis('created')} onOpen={links.created} />
      <OutcomesCard
        title={t('bySource')}
        basis={basis('closed')}
        rows={sources}
        filter="source"
        onOpen={links.closed}
      />
      {!filters.ownerId && (
        <OutcomesCard
          title={t('byOwner')}
          basis={basis('closed')}
          rows={owners}
          filter="ownerId"
          onOpen={links.closed}
        />
      )}
      <LostReasonsCard report={report} basis={basis('lost')} onOpen={links.closed} />
    </>
  );
}
