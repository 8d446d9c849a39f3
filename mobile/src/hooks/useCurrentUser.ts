import type { User } from '@goodspoke/core';
import { useAppSelector } from './useStore';

/** For screens that exist only while a user is signed in. */
export function useCurrentUser(): User {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error('useCurrentUser called while session.user is null');
  return user;
}
