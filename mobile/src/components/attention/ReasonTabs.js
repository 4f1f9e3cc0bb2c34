import { ATTENTION_REASONS } from '@punchline/rules/leads';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ChipStrip from '../leads/ChipStrip.js';
import Text from '../ui/Text.js';

/** Each reason that some lead has, with its count, and what the chosen one means. */
export default function ReasonTabs({ summary, value, onChange }) {
  const { t } = useTranslation('attention');
  const format = useFormat();
  const counts = { any: summary.total, ...summary.reasons };
  const reasons = ATTENTION_REASONS.filter((reason) => counts[reason] > 0 || reason === value);
  const options = ['any', ...reasons].map((reason) => ({
    value: reason,
    label: `${t(`reasons.${reason}`)} (${format.number(counts[reason])})`,
  }));
  return (
    <>
      <ChipStrip label={t('byReason')} options={options} value={value} onChange={onChange} />
      {value !== 'any' && (
        <Text variant="caption" color="muted">
          {t(`meanings.${value}`, { count: summary.quietDays })}
        </Text>
      )}
    </>
  );
}
