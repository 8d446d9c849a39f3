import type { ReactNode } from 'react';
import type { RequestFailure } from '../../api/RequestError';
import { useNow } from '../../hooks/useNow';
import { formatTimestamp } from '../../utils/formatDate';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface OfflineNoticeProps {
  error: RequestFailure | null;
  fetchedAtMs: number | undefined;
  onRetry: () => Promise<void>;
}

/** Marks the data on screen as a stored copy. Renders nothing without `error`. */
export function OfflineNotice({ error, fetchedAtMs, onRetry }: OfflineNoticeProps): ReactNode {
  const nowMs = useNow();
  if (!error) return null;
  return (
    <Row testID="offline-notice">
      <Icon name="cloud-off-outline" size={18} color="textMuted" />
      <Column isFlexible>
        <AppText variant="caption" color="textMuted">
          {error.code === 'unreachable' ? 'Offline.' : 'Couldn’t refresh.'}
          {fetchedAtMs !== undefined && ` Last updated ${formatTimestamp(fetchedAtMs, nowMs)}`}
        </AppText>
      </Column>
      <Touchable onPress={() => void onRetry()}>
        <AppText variant="captionStrong" color="accent" align="right">
          Retry
        </AppText>
      </Touchable>
    </Row>
  );
}
