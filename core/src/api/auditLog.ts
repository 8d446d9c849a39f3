import type { Month } from '../challenge/months';

type DrawKind = 'top20' | 'min10km';

/** The details that the audit log stores for each action. None names a user. */
export interface AuditDetails {
  challenge_saved: { month: Month; targetKm: number; charityName: string; ratePerKm: number };
  donation_recorded: {
    month: Month;
    amountGbp: number;
    paymentDate: string;
    paymentReference: string;
  };
  prize_created: { month: Month; title: string };
  prize_updated: { month: Month; title: string };
  prize_deleted: { month: Month; title: string };
  prize_redrawn: { month: Month; title: string };
  draw_run: { month: Month; draw: DrawKind; entrantCount: number; awardedPrizeCount: number };
  guide_entry_created: { title: string };
  guide_entry_updated: { title: string };
  guide_entry_deleted: { title: string };
  guide_reordered: { section: 'route' | 'wildlife' | 'history' };
  image_uploaded: { imageId: string };
}

export type AuditAction = keyof AuditDetails;
