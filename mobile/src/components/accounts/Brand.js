import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import mark from '../../../assets/mark.png';
import { spacing } from '../../constants/layout.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

// On a shorter screen the full brand would push Sign in out of sight.
const ROOMY_HEIGHT = 740;

export default function Brand() {
  const { t } = useTranslation();
  const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <Stack gap="xs" style={[styles.brand, hasRoom ? styles.stacked : styles.inline]}>
      <Image aria-hidden source={mark} style={hasRoom ? styles.mark : styles.smallMark} />
      <Text variant={hasRoom ? 'display' : 'figure'} color="onBrand">
        {t('appName')}
      </Text>
      {hasRoom && (
        <Text color="onBrandMuted" centered>
          {t('tagline')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', justifyContent: 'center' },
  stacked: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  inline: { flexDirection: 'row' },
  mark: { width: 72, height: 72 },
  smallMark: { width: 36, height: 36 },
});
