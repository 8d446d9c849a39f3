import type { GuideSection } from '@goodspoke/core';
import type { IconName } from '../common/Icon';

export const SECTION_ICONS: Record<GuideSection, IconName> = {
  route: 'sign-direction',
  wildlife: 'bird',
  history: 'castle',
};
