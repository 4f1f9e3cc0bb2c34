import { useTranslation } from 'react-i18next';
import { useTheme } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import ProgressBar from '../ui/ProgressBar.js';
import FigureCard from './FigureCard.js';
import FigureRow from './FigureRow.js';

export default function LostReasonsCard({ report, basis, onOpen }) {
  const { tones } = useTheme().colors;
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  if (report.lostReasons.length === 0) return null;
  return (
    <FigureCard title={t('lostReasons')} basis={basis}>
      {report.lostReasons.map(({ reason, count }) => (
        <FigureRow
          key={reason}
          label={reason}
          value={format.number(count)}
          onPress={() => onOpen(reason, { kind: 'lost', lostReason: reason })}
        >
          <ProgressBar share={count / report.lost} color={tones.danger.solid} />
        </FigureRow>
      ))}
    </FigureCard>
  );
}
