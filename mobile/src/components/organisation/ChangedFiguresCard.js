import { MINUTE } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

export default function ChangedFiguresCard({ name, changes }) {
  const { t } = useTranslation('organisation');
  const format = useFormat();
  const show = (figure, value) =>
    figure === 'lateMinutes' ? format.duration(value * MINUTE) : format.number(value);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{name}</Text>
        {changes.map(({ figure, before, after }) => (
          <DetailRow
            key={figure}
            label={t(`figures.${figure}`)}
            value={`${show(figure, before)} → ${show(figure, after)}`}
          />
        ))}
      </Stack>
    </Card>
  );
}
