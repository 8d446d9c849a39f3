import type { User } from '@goodspoke/core';
import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateUser } from '../services/sessions';

const authenticatedUsers = new WeakMap<Request, User>();

export function requireUser(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const accessToken = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    authenticatedUsers.set(request, await authenticateUser(dependencies, accessToken));
    next();
  };
}

export function getAuthenticatedUser(request: Request): User {
  const user = authenticatedUsers.get(request);
  if (!user) throw new Error(`route ${request.baseUrl} is not behind requireUser`);
  return user;
}
