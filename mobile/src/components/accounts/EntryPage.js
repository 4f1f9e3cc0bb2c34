import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../constants/theme.js';
import Card from '../ui/Card.js';
import IconButton from '../ui/IconButton.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import Brand from './Brand.js';
import ServerLine from './ServerLine.js';

export default function EntryPage({ title, subtitle, hideServer, onBack, below, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <LinearGradient role="main" colors={[colors.navy, colors.blue]} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={80}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={!onBack && styles.centred}
        >
          <View style={styles.content}>
            {onBack ? (
              <IconButton
                icon="chevron-back"
                color="onBrand"
                label={t('actions.back')}
                onPress={() => onBack()}
                style={styles.back}
              />
            ) : (
              <Brand />
            )}
            <Card style={styles.card}>
              <Stack gap="xs">
                <Text role="heading" aria-level={1} variant="title">
                  {title}
                </Text>
                <Text color="muted">{subtitle}</Text>
                {!hideServer && <ServerLine changeable={!onBack} />}
              </Stack>
              {children}
            </Card>
            {below}
          </View>
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors, column, spacing }) => ({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  content: { ...column, maxWidth: 480, gap: spacing.edge, padding: spacing.edge },
  back: { backgroundColor: colors.brandGlass },
  card: { gap: spacing.lg, padding: spacing.edge },
}));
