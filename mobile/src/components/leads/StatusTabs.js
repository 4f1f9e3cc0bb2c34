import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import { useStatusOptions } from './useLeadOptions.js';

/** One line of chips that scrolls sideways. With a `kind`, it offers the statuses of that kind. */
export default function StatusTabs({ kind, value, onChange }) {
  const { t } = useTranslation('leads');
  const statuses = useStatusOptions().filter((status) => !kind || status.kind === kind);
  if (statuses.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChips
        hideLabel
        label={t('filters.byStatus')}
        options={[{ value: undefined, label: t('filters.all') }, ...statuses]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.edge },
  chips: { paddingHorizontal: spacing.edge },
});
