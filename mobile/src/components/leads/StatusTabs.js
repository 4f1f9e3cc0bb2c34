import { useTranslation } from 'react-i18next';
import ChipStrip from './ChipStrip.js';
import { useStatusOptions } from './useLeadOptions.js';

/** With a `kind`, it offers the statuses of that kind. */
export default function StatusTabs({ kind, value, onChange }) {
  const { t } = useTranslation('leads');
  const statuses = useStatusOptions().filter((status) => !kind || status.kind === kind);
  if (statuses.length < 2) return null;
  return (
    <ChipStrip
      label={t('filters.byStatus')}
      options={[{ value: undefined, label: t('filters.all') }, ...statuses]}
      value={value}
      onChange={onChange}
    />
  );
}
