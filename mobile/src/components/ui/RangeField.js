import { addDays, addMonths, monthOf, monthRange, weekdayOf } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';
import DateField from './DateField.js';
import Row from './Row.js';
import SelectField from './SelectField.js';
import Stack from './Stack.js';

const PRESETS = {
  allTime: () => ({}),
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  last30Days: (today) => ({ from: addDays(today, -29), to: today }),
  lastWeek(today, weekStartsOn) {
    const intoWeek = (weekdayOf(today) - weekStartsOn + 7) % 7;
    return { from: addDays(today, -intoWeek - 7), to: addDays(today, -intoWeek - 1) };
  },
  thisMonth: (today) => monthRange(monthOf(today)),
  lastMonth: (today) => monthRange(addMonths(monthOf(today), -1)),
  thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` }),
};

export const BOUNDED_PRESETS = Object.keys(PRESETS).filter((preset) => preset !== 'allTime');

export const presetRange = (preset, today, weekStartsOn) => ({
  preset,
  ...PRESETS[preset](today, weekStartsOn),
});

/** A range of days, `{ preset, from, to }`: one of the `presets`, or two dates of the user's own. */
export default function RangeField({ value, onChange, presets = Object.keys(PRESETS), error }) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const { weekStartsOn } = useSession().organisation;
  const options = [...presets, 'custom'].map((preset) => ({
    value: preset,
    label: t(`range.${preset}`),
  }));
  const { from = today, to = today } = value;
  const setDates = (first, last) => onChange({ preset: 'custom', from: first, to: last });
  const choose = (preset) =>
    preset === 'custom' ? setDates(from, to) : onChange(presetRange(preset, today, weekStartsOn));
  return (
    <Stack gap="md">
      <SelectField
        label={t('range.label')}
        options={options}
        value={value.preset}
        onChange={choose}
        error={error}
      />
      {value.preset === 'custom' && (
        <Row wrap gap="md" align="flex-start">
          <Stack style={styles.date}>
            <DateField
              label={t('range.from')}
              value={from}
              onChange={(date) => setDates(date, date > to ? date : to)}
            />
          </Stack>
          <Stack style={styles.date}>
            <DateField
              label={t('range.to')}
              value={to}
              onChange={(date) => setDates(date < from ? date : from, date)}
            />
          </Stack>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 } });
