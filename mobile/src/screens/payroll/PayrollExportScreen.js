import { EXPORT_FORMATS, EXPORT_LAYOUTS, payrollQuery } from '@punchline/rules/schemas/payroll';
import { monthRange } from '@punchline/rules/time';
import { validate } from '@punchline/rules/validate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayrollDownload } from '../../api/payroll.js';
import PayrollPreview from '../../components/payroll/PayrollPreview.js';
import { useMonthToPay } from '../../components/payroll/useMonthToPay.js';
import Button from '../../components/ui/Button.js';
import ChoiceChips from '../../components/ui/ChoiceChips.js';
import RangeField, { BOUNDED_PRESETS, presetRange } from '../../components/ui/RangeField.js';
import Screen from '../../components/ui/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';

function rangeOf(month, today) {
  const days = monthRange(month);
  const presets = ['lastMonth', 'thisMonth'].map((preset) => presetRange(preset, today));
  return presets.find(({ from }) => from === days.from) ?? { preset: 'custom', ...days };
}

export default function PayrollExportScreen({ route }) {
  const { t } = useTranslation('payroll');
  const today = useFormat().today();
  const month = useMonthToPay(route.params);
  const [range, setRange] = useState(() => rangeOf(month, today));
  const [format, setFormat] = useState('xlsx');
  const [layout, setLayout] = useState('summary');
  const download = usePayrollDownload();
  const { data: query, fields } = validate(payrollQuery, { ...range, format, layout }, t);
  const toOptions = (values) =>
    values.map((value) => ({ value, label: t(`export.choices.${value}`) }));

  const exportButton = (
    <Button
      icon="share-outline"
      label={t('export.button')}
      disabled={!query}
      busy={download.isPending}
      onPress={() => download.mutate(query)}
    />
  );

  return (
    <Screen title={t('export.title')} footer={exportButton}>
      <RangeField presets={BOUNDED_PRESETS} value={range} onChange={setRange} error={fields?.to} />
      <ChoiceChips
        label={t('export.format')}
        hint={format === 'xlsx' ? t('export.bothSheets') : undefined}
        options={toOptions(EXPORT_FORMATS)}
        value={format}
        onChange={setFormat}
      />
      {format === 'csv' && (
        <ChoiceChips
          label={t('export.layout')}
          options={toOptions(EXPORT_LAYOUTS)}
          value={layout}
          onChange={setLayout}
        />
      )}
      {query && <PayrollPreview range={range} />}
    </Screen>
  );
}
