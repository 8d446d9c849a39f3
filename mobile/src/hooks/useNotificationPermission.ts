import { useEffect, useState } from 'react';
import { useServices } from './useServices';

interface NotificationPermission {
  /** False until the system has answered. */
  isBlocked: boolean;
  requestPermission: () => Promise<void>;
}

/** The system's notification permission, checked again when the user returns from its settings. */
export function useNotificationPermission(): NotificationPermission {
  const { permissions, lifecycle } = useServices().platform;
  const [isAllowed, setIsAllowed] = useState(true);
  useEffect(() => {
    function checkPermission(): void {
      void permissions.checkNotifications().then(setIsAllowed);
    }
    checkPermission();
    return lifecycle.subscribeToResume(checkPermission);
  }, [permissions, lifecycle]);
  return {
    isBlocked: !isAllowed,
    requestPermission: async () => setIsAllowed(await permissions.requestNotifications()),
  };
}
