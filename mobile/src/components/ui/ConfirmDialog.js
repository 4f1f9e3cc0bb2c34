import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Button from './Button.js';
import Card from './Card.js';
import Stack from './Stack.js';
import Text from './Text.js';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  onAnswer,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.backdrop}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.words}
          >
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            {message && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
          <Stack gap="sm" style={styles.buttons}>
            <Button label={confirmLabel} tone={tone} onPress={() => onAnswer(true)} />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="soft"
              tone="neutral"
              onPress={() => onAnswer(false)}
            />
          </Stack>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.edge,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  words: { gap: spacing.md },
  buttons: { marginTop: spacing.sm },
}));
