import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useOnline } from '../../hooks/useOnline.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

export default function OfflineStrip() {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="chip" color="warning">
        {t('offline')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  strip: {
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.tones.warning.soft,
  },
}));
