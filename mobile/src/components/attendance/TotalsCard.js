import { MINUTE } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import FigureTiles from './FigureTiles.js';

const SHOWN_WHEN_ANY = ['overtimeHours', 'lateMinutes', 'holidays', 'unresolved'];

export default function TotalsCard({ totals, people }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const lines = ['hours', ...SHOWN_WHEN_ANY.filter((name) => totals[name] > 0)];
  const hours = (figure) => t('reports:hours', { hours: format.number(figure) });
  const writers = {
    hours,
    overtimeHours: hours,
    lateMinutes: (minutes) => format.duration(minutes * MINUTE),
  };
  const show = (name) => (writers[name] ?? format.number)(totals[name]);
  return (
    <Card>
      <FigureTiles figures={totals} />
      <DetailRow label={t('totals.people')} value={people && format.number(people)} />
      {lines.map((name) => (
        <DetailRow key={name} label={t(`totals.${name}`)} value={show(name)} />
      ))}
    </Card>
  );
}
