import type { RequestHandler } from 'express';
import { ApiError } from '../errors';
import { getAuthenticatedUser } from './authentication';

export const requireAdmin: RequestHandler = (request, _response, next) => {
  const { role } = getAuthenticatedUser(request);
  if (role !== 'admin') {
    throw new ApiError(403, {
      code: 'admin_required',
      message: `role is "${role}", expected "admin"`,
      userMessage: 'Only organisers can do that.',
    });
  }
  next();
};
