import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { AuditEntryCard } from '../../components/moderation/AuditEntryCard';
import { PagedList } from '../../components/moderation/PagedList';
import { useNow } from '../../hooks/useNow';
import { usePagedData } from '../../hooks/usePagedData';
import { useListAuditEntriesInfiniteQuery } from '../../store/endpoints/auditLogApi';
import type { ScreenProps } from '../routes';

export function AdminAuditLogScreen({ navigation }: ScreenProps<'AdminAuditLog'>): ReactNode {
  const nowMs = useNow();
  const entryPages = useListAuditEntriesInfiniteQuery();
  const entries = usePagedData(entryPages, (page) => page.entries);
  return (
    <Screen title="Audit log" dismissButton="back" hasOwnScrolling testID="admin-audit-log-screen">
      <PagedList
        query={entries}
        emptyState={
          <EmptyState
            icon="clipboard-text-clock-outline"
            title="Nothing recorded yet"
            message="Every change an organiser makes will be listed here, with who made it and when."
          />
        }
        renderCard={(entry) => (
          <AuditEntryCard
            entry={entry}
            nowMs={nowMs}
            onOpenRider={(userId) => navigation.navigate('AdminRiderDetail', { userId })}
          />
        )}
      />
    </Screen>
  );
}
