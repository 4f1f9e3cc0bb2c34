import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { capitalised } from '../../locales/format.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Text from './Text.js';

/** Moves through days, months or years: `onStep` is given -1 or 1. */
export default function Stepper({ label, onStep, hasPrevious = true, hasNext = true }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('actions.previous')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" centered aria-live="polite" style={styles.label}>
        {capitalised(String(label))}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('actions.next')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
