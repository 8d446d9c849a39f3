import { z } from 'zod';
import { idSchema, monthSchema, timestampSchema } from './fields';
import { guideSectionSchema } from './guide';
import { drawKindSchema } from './prizes';

export const AUDIT_LOG_PAGE_SIZE = 50;

function createEventSchema<Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  detailsShape: Shape,
): z.ZodObject<{ action: z.ZodLiteral<Action>; details: z.ZodObject<Shape> }> {
  return z.object({ action: z.literal(action), details: z.object(detailsShape) });
}

const PRIZE_DETAILS = { month: monthSchema, title: z.string() };
const GUIDE_ENTRY_DETAILS = { title: z.string() };

// Details outlive accounts, so they hold no user names, nor reasons or team names, which can contain one.
const auditEventSchema = z.discriminatedUnion('action', [
  createEventSchema('challenge_saved', {
    month: monthSchema,
    targetKm: z.number(),
    charityName: z.string(),
    ratePerKm: z.number(),
  }),
  createEventSchema('donation_recorded', {
    month: monthSchema,
    amountGbp: z.number(),
    paymentDate: z.string(),
    paymentReference: z.string(),
  }),
  createEventSchema('prize_created', PRIZE_DETAILS),
  createEventSchema('prize_updated', PRIZE_DETAILS),
  createEventSchema('prize_deleted', PRIZE_DETAILS),
  createEventSchema('prize_redrawn', PRIZE_DETAILS),
  createEventSchema('draw_run', {
    month: monthSchema,
    draw: drawKindSchema,
    entrantCount: z.int(),
    awardedPrizeCount: z.int(),
  }),
  createEventSchema('guide_entry_created', GUIDE_ENTRY_DETAILS),
  createEventSchema('guide_entry_updated', GUIDE_ENTRY_DETAILS),
  createEventSchema('guide_entry_deleted', GUIDE_ENTRY_DETAILS),
  createEventSchema('guide_reordered', { section: guideSectionSchema }),
  createEventSchema('image_uploaded', { imageId: z.string() }),
  createEventSchema('journey_rejected', { journeyDate: z.iso.date(), trailKm: z.number() }),
  createEventSchema('user_renamed', {}),
  createEventSchema('team_renamed', { teamId: idSchema }),
  createEventSchema('report_emailed', {}),
  createEventSchema('admin_granted', {}),
  createEventSchema('admin_revoked', {}),
]);
type AuditEvent = z.infer<typeof auditEventSchema>;

export type AuditAction = AuditEvent['action'];
/** The details that the audit log stores for each action. */
export type AuditDetails = { [Event in AuditEvent as Event['action']]: Event['details'] };

/** Names are current ones, joined when the log is read. */
const auditEntrySchema = z
  .object({
    id: z.int(),
    createdAt: timestampSchema,
    /** Null for a deleted account and for the `admin:grant` and `admin:revoke` commands. */
    actorName: z.string().nullable(),
    subjectUserId: idSchema.nullable(),
    /** The user or team that the action concerns. Null if there is none or it was deleted. */
    subjectName: z.string().nullable(),
  })
  .and(auditEventSchema);
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditLogPageSchema = z.object({
  entries: z.array(auditEntrySchema),
  nextCursor: z.string().nullable(),
});
export type AuditLogPage = z.infer<typeof auditLogPageSchema>;
