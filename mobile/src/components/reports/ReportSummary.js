import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import FigureTiles, { DAY_FIGURES, LIVE_FIGURES } from '../attendance/FigureTiles.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

/** A day's tiles count people and a month's count days. Each narrows the table to its own. */
export default function ReportSummary({ report, only, onNarrow }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { month, isToday, team, locked, headcount, totals } = report;
  const facts = [
    team?.name,
    isToday && headcount.expected > 0
      ? t('presentOf', headcount)
      : t('people', { count: headcount.people }),
    // Today's hours leave out everyone who is still in.
    !isToday && totals.hours > 0 && t('hours', { hours: format.number(totals.hours) }),
    locked && t('locked'),
  ];

  return (
    <Stack gap="sm">
      <FigureTiles
        figures={month ? totals : headcount}
        names={isToday ? LIVE_FIGURES : DAY_FIGURES}
        chosen={only}
        onChoose={(name) => onNarrow(name === only ? undefined : name)}
      />
      <Row spread wrap>
        <Text variant="caption" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {only && <Button variant="plain" label={t('showEveryone')} onPress={() => onNarrow()} />}
        {!only && totals.unresolved > 0 && (
          <Button
            variant="plain"
            tone="warning"
            icon="alert-circle"
            label={t('unresolved', { count: totals.unresolved })}
            onPress={() => onNarrow('unresolved')}
          />
        )}
      </Row>
    </Stack>
  );
}
