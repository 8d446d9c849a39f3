import type { ReactNode } from 'react';
import type { ServerData } from '../../hooks/useServerData';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { OfflineNotice } from './OfflineNotice';

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: ServerData<unknown> }): ReactNode {
  const { error, isFetching, refreshData } = query;
  if (!error) return <LoadingState />;
  const isOffline = error.code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? "You're offline" : "That didn't load"}
      message={error.userMessage}
    >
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
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and offline states around its content. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} />;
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
