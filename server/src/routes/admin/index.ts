import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { createAdminAuditLogRouter } from './auditLog';
import { createAdminDrawsRouter } from './draws';
import { createAdminGuideRouter } from './guide';
import { createAdminModerationRouter } from './moderation';
import { createAdminMonthsRouter } from './months';
import { createAdminPrizesRouter } from './prizes';
import { createAdminReportRouter } from './report';

/** Each router declares its full paths below /admin. */
export function createAdminRouter(dependencies: Dependencies): Router {
  return Router().use(
    createAdminAuditLogRouter(dependencies),
    createAdminDrawsRouter(dependencies),
    createAdminGuideRouter(dependencies),
    createAdminModerationRouter(dependencies),
    createAdminMonthsRouter(dependencies),
    createAdminPrizesRouter(dependencies),
    createAdminReportRouter(dependencies),
  );
}
