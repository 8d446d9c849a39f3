import { challengeInputSchema, monthSchema, paymentInputSchema } from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getAuthenticatedUser } from '../../middleware/authentication';
import {
  getAdminMonth,
  listAdminMonths,
  recordDonation,
  saveChallenge,
} from '../../services/adminMonths';
import { parseInput } from '../input';

const monthParameterSchema = z.object({ month: monthSchema });

export function createAdminMonthsRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/months', async (_request, response) => {
      response.json(await listAdminMonths(dependencies));
    })
    .get('/months/:month', async (request, response) => {
      const { month } = parseInput(monthParameterSchema, request.params);
      response.json(await getAdminMonth(dependencies, month));
    })
    .put('/months/:month', async (request, response) => {
      const { month } = parseInput(monthParameterSchema, request.params);
      const input = parseInput(challengeInputSchema, request.body);
      await saveChallenge(dependencies, getAuthenticatedUser(request).id, month, input);
      response.json(await getAdminMonth(dependencies, month));
    })
    .put('/months/:month/donation', async (request, response) => {
      const { month } = parseInput(monthParameterSchema, request.params);
      const payment = parseInput(paymentInputSchema, request.body);
      await recordDonation(dependencies, getAuthenticatedUser(request).id, month, payment);
      response.json(await getAdminMonth(dependencies, month));
    });
}
