import type { GuideSection } from '@goodspoke/core';

export const SECTION_LABELS: Record<GuideSection, string> = {
  route: 'Route info',
  wildlife: 'Wildlife',
  history: 'History',
};
