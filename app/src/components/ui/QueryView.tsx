/** Renders a query's data, or its loading, offline or error state. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { hasErrorCode, isClientError } from '../../services/api/apiError';
import { recheckConnectivity } from '../../services/connectivity';
import { getErrorMessage } from '../../utils/errorMessage';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScrollBody';
import { RowsSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };
  /** Displayed while loading. The default is a list of rows. */
  skeleton?: ReactNode;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The state of a query that has no data to display. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        action={{ label: t('common.retry'), onPress: recheckConnectivity }}
      />
    );
  }
  if (hasErrorCode(query.error, 'sealed')) {
    return (
      <EmptyState icon="lock-closed-outline" title={t('common.sealed')} message={t('common.sealedMessage')} />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          isLoading: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  return skeleton ?? <RowsSkeleton />;
}

/** Cached data stays visible after a network or server error, but not after a 4xx response. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined || isClientError(query.error))
    return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}

/** `QueryView` in a `ScrollBody` with pull-to-refresh. */
export function QueryScrollView<Data>(props: QueryViewProps<Data>): ReactNode {
  return (
    <ScrollBody refreshControl={useRefreshControl()}>
      <QueryView {...props} />
    </ScrollBody>
  );
}
