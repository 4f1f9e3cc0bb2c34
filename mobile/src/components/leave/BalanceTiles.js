import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Row from '../ui/Row.js';
import StatTile from '../ui/StatTile.js';

const TONES = { remaining: 'primary', approved: 'success', pending: 'warning' };

export default function BalanceTiles({ balance }) {
  const { t } = useTranslation('leave');
  const format = useFormat();
  return (
    <Row align="stretch">
      {Object.entries(TONES).map(([figure, tone]) => (
        <StatTile
          key={figure}
          tone={balance[figure] < 0 ? 'danger' : tone}
          label={t(`balance.${figure}`)}
          value={format.number(balance[figure])}
        />
      ))}
    </Row>
  );
}
