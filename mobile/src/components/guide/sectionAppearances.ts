import type { GuideSection } from '@goodspoke/core';
import type { IconName } from '../common/Icon';

export const SECTION_APPEARANCES: Record<GuideSection, { label: string; icon: IconName }> = {
  route: { label: 'Route info', icon: 'sign-direction' },
  wildlife: { label: 'Wildlife', icon: 'bird' },
  history: { label: 'History', icon: 'castle' },
};
