import { DEFAULT_DISPLAY_NAME } from '@goodspoke/core';

/** Returns the name to show for a user reference that outlives the account. */
export function getParticipantName(
  role: 'rider' | 'organiser',
  userId: string | null,
  displayName: string | null,
): string {
  return userId === null ? `Former ${role}` : (displayName ?? DEFAULT_DISPLAY_NAME);
}
