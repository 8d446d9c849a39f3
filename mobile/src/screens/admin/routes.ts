import type { DrawKey, DrawPrize, Month, Prize } from '@goodspoke/core';

export type AdminParamList = {
  AdminHome: undefined;
  AdminMonthList: undefined;
  AdminMonth: { month: Month };
  AdminChallengeEditor: { month: Month };
  AdminPaymentEditor: { month: Month };
  /** Without `prize`, the editor creates one. */
  AdminPrizeEditor: DrawKey & { prize?: Prize; isDrawn?: boolean };
  AdminDraw: DrawKey;
  AdminRedraw: { prize: DrawPrize };
};
