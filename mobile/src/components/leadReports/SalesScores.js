import { DAY, HOUR } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useLeadLinks } from '../../hooks/useLeadLinks.js';
import Score from './Score.js';

export default function SalesScores({ row, from, to }) {
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const links = useLeadLinks({ from, to, ownerId: row.userId });
  const openWon = () => links.closed(`${row.name} · ${t('won')}`, { kind: 'won' });

  function describeWait(wait) {
    if (wait === null) return '—';
    if (wait < 10 * HOUR) return format.duration(wait);
    if (wait < 2 * DAY) return format.duration(Math.round(wait / HOUR) * HOUR);
    return t('scorecard.days', { days: format.number(wait / DAY, { maximumFractionDigits: 1 }) });
  }

  return (
    <>
      <Score
        label={t('won')}
        value={format.number(row.won)}
        detail={t('scorecard.lost', { count: row.lost })}
        onPress={openWon}
      />
      <Score
        label={t('wonValue')}
        value={format.money(row.wonValue)}
        detail={t('scorecard.conversion', { rate: format.percent(row.conversionRate) })}
        onPress={openWon}
      />
      <Score
        label={t('scorecard.firstContact')}
        value={describeWait(row.firstContactMs)}
        detail={
          row.newLeads > 0
            ? t('scorecard.contacted', { part: row.contacted, whole: row.newLeads })
            : t('scorecard.noNewLeads')
        }
        onPress={() => links.created(row.name)}
      />
      <Score
        label={t('scorecard.followUps')}
        value={format.percent(row.followUpRate)}
        detail={
          row.followUpsDue > 0
            ? t('scorecard.onTime', { part: row.followUpsOnTime, whole: row.followUpsDue })
            : t('scorecard.noneDue')
        }
      />
    </>
  );
}
