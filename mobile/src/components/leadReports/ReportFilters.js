import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePeople } from '../../api/people.js';
import RangeField from '../ui/RangeField.js';
import Row from '../ui/Row.js';
import SelectField from '../ui/SelectField.js';

export default function ReportFilters({ range, ownerId, onRange, onOwner }) {
  const { t } = useTranslation('leadReports');
  const people = usePeople().data ?? [];
  const owners = [
    { value: undefined, label: t('everyone') },
    ...people.map(({ id, name }) => ({ value: id, label: name })),
  ];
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
