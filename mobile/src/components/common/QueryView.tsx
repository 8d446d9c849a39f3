import type { ReactNode } from 'react';
import type { RequestFailure } from '../../api/RequestError';
import type { ServerData } from '../../hooks/useServerData';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { LoadingState } from './LoadingState';
import { OfflineNotice } from './OfflineNotice';

export function describeQueryFailure({ code }: RequestFailure): { icon: IconName; title: string } {
  return code === 'unreachable'
    ? { icon: 'cloud-off-outline', title: 'You’re offline' }
    : { icon: 'alert-circle-outline', title: 'That didn’t load' };
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: ServerData<unknown> }): ReactNode {
  const { error, isFetching, refreshData } = query;
  if (!error) return <LoadingState />;
  return (
    <EmptyState {...describeQueryFailure(error)} message={error.userMessage}>
      <Button
        variant="secondary"
        label="Try again"
        isLoading={isFetching}
        onPress={() => void refreshData()}
      />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: ServerData<Data>;
  /** Replaces QueryPlaceholder. */
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and offline states around its content. */
export function QueryView<Data>({ query, placeholder, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return placeholder ?? <QueryPlaceholder query={query} />;
  return (
    <>
      <OfflineNotice
        error={query.error}
        fetchedAtMs={(query.data as { fetchedAtMs?: number } | null)?.fetchedAtMs}
        onRetry={query.refreshData}
      />
      {children(query.data)}
    </>
  );
}
