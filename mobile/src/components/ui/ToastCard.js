import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Stack from './Stack.js';
import Text from './Text.js';
import { hideToast } from './toast.js';

export default function ToastCard({ message, tone, actions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const needsAnswer = tone === 'danger' || actions.length > 0;

  function run(action) {
    hideToast();
    action.onPress();
  }

  return (
    <Stack role="alert" gap="sm" style={[styles.toast, !needsAnswer && styles.passive]}>
      <Row>
        <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color="onBrand" />
        <Text color="onBrand" style={styles.message}>
          {message}
        </Text>
        {needsAnswer && (
          <IconButton
            icon="close"
            color="onBrand"
            label={t('actions.dismiss')}
            onPress={hideToast}
            style={styles.dismiss}
          />
        )}
      </Row>
      {actions.length > 0 && (
        <Row>
          {actions.map((action) => (
            <Button
              key={action.label}
              grow
              variant="soft"
              label={action.label}
              onPress={() => run(action)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, radii, shadows, spacing }) => ({
  toast: {
    width: '90%',
    maxWidth: 480,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.blue,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1 },
  dismiss: { margin: -spacing.sm, backgroundColor: 'transparent' },
}));
