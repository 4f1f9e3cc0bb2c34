import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ProgressBar from '../ui/ProgressBar.js';
import FigureCard from './FigureCard.js';
import FigureRow from './FigureRow.js';

export default function PipelineCard({ report, basis, onOpen }) {
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const stages = report.byStatus.filter(({ kind }) => kind === 'open');
  return (
    <FigureCard title={t('pipeline')} basis={basis}>
      <FigureRow
        variant="title"
        label={t('total')}
        value={format.money(report.pipelineValue)}
        onPress={() => onOpen(t('openLeads'), { kind: 'open' })}
      />
      {stages.map(({ statusId, name, color, value }) => (
        <FigureRow
          key={statusId}
          label={name}
          value={format.money(value)}
          onPress={() => onOpen(name, { statusId })}
        >
          <ProgressBar share={value / report.pipelineValue} color={color} />
        </FigureRow>
      ))}
    </FigureCard>
  );
}
