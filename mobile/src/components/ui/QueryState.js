import { useTranslation } from 'react-i18next';
import { describeFailure, isTemporary } from '../../api/client.js';
import EmptyState from './EmptyState.js';
import Skeleton from './Skeleton.js';

/** Shows loading or failure, then `children(data)`. Saved data outlasts a lost line, not a refusal. */
export default function QueryState({ query, rows, children }) {
  const { t } = useTranslation();
  const { data, error } = query;
  if (error && !isTemporary(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('failure.gone')}
        message={describeFailure(error, t)}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton rows={rows} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={t('failure.notLoaded')}
      message={describeFailure(error, t)}
      action={{ label: t('actions.retry'), variant: 'soft', onPress: () => query.refetch() }}
    />
  );
}
