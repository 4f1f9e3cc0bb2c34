import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import EmptyState from './EmptyState.js';

export default function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        isPage
        icon="warning-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.back'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
