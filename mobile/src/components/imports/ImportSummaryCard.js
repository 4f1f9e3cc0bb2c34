import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import StatTile from '../ui/StatTile.js';
import Text from '../ui/Text.js';
import { STATE_LOOKS } from './stateLooks.js';

const TONES = { new: 'success', created: 'success', duplicates: 'warning', invalid: 'danger' };
// On the narrowest phone, a count this long would break in two in a third of the row.
const WIDE_FROM = 10_000;

export default function ImportSummaryCard({ record, counts, children }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  return (
    <Card>
      <Row gap="md">
        <IconBadge {...STATE_LOOKS[record.state]} />
        <Stack grow>
          <Text variant="strong" numberOfLines={2}>
            {record.filename}
          </Text>
          <Text variant="caption" color="muted">
            {t('rows', { count: record.total })} · {t(`states.${record.state}`)}
          </Text>
        </Stack>
      </Row>
      {counts && (
        <Row wrap align="stretch">
          {Object.entries(counts).map(([name, count]) => (
            <StatTile
              key={name}
              label={t(`counts.${name}`)}
              value={format.number(count)}
              tone={count > 0 ? TONES[name] : 'neutral'}
              style={count >= WIDE_FROM && styles.wide}
            />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ wide: { flexBasis: '100%' } });
