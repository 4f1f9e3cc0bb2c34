import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnerOptions } from '../leads/useLeadOptions.js';
import RangeField from '../ui/RangeField.js';
import Row from '../ui/Row.js';
import SelectField from '../ui/SelectField.js';

export default function ReportFilters({ range, ownerId, onRange, onOwner }) {
  const { t } = useTranslation('leadReports');
  const owners = [{ value: undefined, label: t('everyone') }, ...useOwnerOptions()];
  return (
    <Row wrap gap="md" align="flex-start">
      <View style={range.preset === 'custom' ? styles.whole : styles.half}>
        <RangeField value={range} onChange={onRange} />
      </View>
      <View style={styles.half}>
        <SelectField label={t('owner')} options={owners} value={ownerId} onChange={onOwner} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 150 },
  whole: { width: '100%' },
});
