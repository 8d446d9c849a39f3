import type { GuideEntry, GuideSection } from '@goodspoke/core';

export type GuideParamList = {
  GuideEntry: { entryId: string };
  AdminGuide: { section: GuideSection } | undefined;
  /** `entry` is a snapshot, so that a synchronisation never replaces text being edited. */
  GuideEditor: { section: GuideSection; entry?: GuideEntry };
};
