import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { describeFailure } from '../api/client.js';
import { showToast } from '../components/ui/toast.js';
import { useTheme } from '../constants/theme.js';

/** A `refreshControl` that refetches whatever is on screen. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' }, { throwOnError: true }).catch((error) => {
      showToast({
        message: describeFailure(error, t),
        tone: 'danger',
        actions: [{ label: t('actions.retry'), onPress: refresh }],
      });
    });
    setRefreshing(false);
  }

  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />;
}
