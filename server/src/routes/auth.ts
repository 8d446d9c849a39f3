import { codeRequestSchema, codeVerificationSchema, refreshRequestSchema } from '@goodspoke/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { sendOneTimeCode } from '../services/oneTimeCodes';
import { refreshSession, signIn, signOut } from '../services/sessions';
import { parseInput } from './input';

export function createAuthRouter(dependencies: Dependencies): Router {
  return Router()
    .post('/request', async (request, response) => {
      const { email } = parseInput(codeRequestSchema, request.body);
      await sendOneTimeCode(dependencies, 'sign_in', email, request.ip ?? '');
      response.sendStatus(204);
    })
    .post('/verify', async (request, response) => {
      response.json(await signIn(dependencies, parseInput(codeVerificationSchema, request.body)));
    })
    .post('/refresh', async (request, response) => {
      const { refreshToken } = parseInput(refreshRequestSchema, request.body);
      response.json(await refreshSession(dependencies, refreshToken));
    })
    .post('/logout', async (request, response) => {
      await signOut(dependencies, parseInput(refreshRequestSchema, request.body).refreshToken);
      response.sendStatus(204);
    });
}
