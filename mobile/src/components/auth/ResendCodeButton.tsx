import { SECOND_MS } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { Banner, ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';

/** A new code replaces the previous one, which may still be in transit. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { apiClient, platform } = useServices();
  const nowMs = useNow(SECOND_MS);
  const [lastSend, setLastSend] = useState({ timeMs: nowMs, isResend: false });
  const resend = useAsyncAction(async () => {
    await apiClient.requestCode(email);
    setLastSend({ timeMs: platform.clock.getTimeMs(), isResend: true });
  });
  const remainingSeconds = Math.ceil((lastSend.timeMs + RESEND_DELAY_MS - nowMs) / SECOND_MS);
  const isDelayed = remainingSeconds > 0;
  return (
    <>
      {lastSend.isResend && isDelayed && (
        <Banner tone="success" message="We’ve sent a new code. Earlier codes no longer work." />
      )}
      <ErrorBanner error={resend.error} />
      <Button
        variant="text"
        label={isDelayed ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        isDisabled={isDelayed}
        isLoading={resend.isRunning}
        onPress={resend.runAction}
      />
    </>
  );
}
