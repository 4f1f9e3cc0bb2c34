import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';

function linesOf(balance, t, format) {
  const { year, yearlyDays, earned, carriedOver, adjustments, approved, personalDays } = balance;
  const basis = personalDays === null ? 'standard' : 'personal';
  return [
    {
      title: t('balance.allowance'),
      detail: t(`balance.basis.${earned < yearlyDays ? 'firstYear' : basis}`, { days: yearlyDays }),
      days: earned,
    },
    ...(carriedOver
      ? [{ title: t('balance.carried', { year: year - 1 }), days: carriedOver }]
      : []),
    ...adjustments.map(({ reason, actorName, at, days }) => ({
      title: reason,
      detail: `${actorName} · ${format.day(format.wallClock(at).date)}`,
      days,
    })),
    { title: t('balance.taken'), days: -approved },
  ];
}

const SIGNS = { 1: '+', 0: '', '-1': '−' };

export default function BalanceSumCard({ balance }) {
  const styles = useStyles();
  const { t } = useTranslation('leave');
  const format = useFormat();
  const signed = (days) => SIGNS[Math.sign(days)] + format.number(Math.abs(days));
  return (
    <Section title={t('balance.sum')}>
      <ListCard>
        {linesOf(balance, t, format).map(({ days, ...line }, index) => (
          <ListRow
            key={index}
            accessible
            {...line}
            trailing={<Text variant="strong">{index ? signed(days) : format.number(days)}</Text>}
          />
        ))}
        <ListRow
          accessible
          style={styles.total}
          title={t('balance.remaining')}
          trailing={
            <Text variant="title" color={balance.remaining < 0 ? 'danger' : 'primary'}>
              {format.number(balance.remaining)}
            </Text>
          }
        />
      </ListCard>
    </Section>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  total: {
    backgroundColor: colors.tones.primary.soft,
    borderBottomLeftRadius: radii.card - 1,
    borderBottomRightRadius: radii.card - 1,
  },
}));
