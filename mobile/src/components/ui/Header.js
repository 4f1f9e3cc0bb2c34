import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../constants/theme.js';
import { useSession } from '../../store/SessionContext.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Stack from './Stack.js';
import Text from './Text.js';

export default function Header({ title, actions, canGoBack }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { organisation } = useSession();
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="md" style={styles.content}>
        {canGoBack && (
          <IconButton
            icon="chevron-back"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Stack grow>
          <Text variant="label" color="primary" numberOfLines={1}>
            {organisation?.name ?? t('appName')}
          </Text>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        <Row>{actions}</Row>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors, column, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: { ...column, paddingHorizontal: spacing.edge, paddingVertical: spacing.md },
}));
