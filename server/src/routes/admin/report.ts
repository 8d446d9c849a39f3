import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { getAuthenticatedUser } from '../../middleware/authentication';
import { enqueueReportMail, getFunderReport } from '../../services/report';
import { buildReportCsv } from '../../services/reportCsv';

export function createAdminReportRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/report', async (_request, response) => {
      response.json(await getFunderReport(dependencies));
    })
    .get('/report.csv', async (_request, response) => {
      const { filename, contentType, content } = await buildReportCsv(dependencies);
      response.attachment(filename).type(contentType).send(content);
    })
    .post('/report/email', async (request, response) => {
      await enqueueReportMail(dependencies, getAuthenticatedUser(request).id);
      response.status(202).end();
    });
}
