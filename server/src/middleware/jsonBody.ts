import express, { type RequestHandler } from 'express';

const MAX_JSON_BODY_BYTES = 256 * 1024;

export const parseJsonBody: RequestHandler = express.json({ limit: MAX_JSON_BODY_BYTES });
