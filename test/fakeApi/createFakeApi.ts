import { setTimeout as waitFor } from 'node:timers/promises';
import { BUNDLED_TRAIL } from '@goodspoke/core';
import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { createDevConfig, createMemoryRateLimiters } from '@goodspoke/dev/server/devConfig';
import { listenOnLoopback } from '@goodspoke/dev/server/listenOnLoopback';
import { createApp } from '@goodspoke/server/src/app';
import { createLogger } from '@goodspoke/server/src/logger';
import { startMailWorker } from '@goodspoke/server/src/services/mailQueue';
import express from 'express';
import { TEST_START_TIME_MS } from '../support/testTime';
import { createMemoryDatabase } from './memoryDatabase';

function createSwitchMiddleware(switches) {
  return async (request, response, next) => {
    if (switches.delayMs) await waitFor(switches.delayMs, undefined, { ref: false });
    if (switches.isOffline) return request.socket.destroy();
    if (switches.refusalStatus) {
      return response.status(switches.refusalStatus).json({
        error: {
          code: 'refused',
          message: `refusalStatus is ${switches.refusalStatus}`,
          userMessage: 'The server refused that.',
        },
      });
    }
    return switches.interceptRequest ? switches.interceptRequest(request, response, next) : next();
  };
}

/** For `interceptRequest`: the route runs and commits, but its response never arrives. */
export function dropResponse(request, response, next) {
  response.end = () => request.socket.destroy();
  next();
}

/**
 * The real routes and services on in-memory repositories, mailer and rate limiters. `switches`
 * force a delay, an outage or a refusal; `interceptRequest` is Express middleware for other faults.
 */
export async function createFakeApi() {
  const clock = new FakeClock(TEST_START_TIME_MS);
  const inbox = { messages: [] };
  const switches = { delayMs: 0, isOffline: false, refusalStatus: null, interceptRequest: null };
  const dependencies = {
    database: createMemoryDatabase(),
    mailer: { sendMail: async (message) => void inbox.messages.push(message) },
    rateLimiters: createMemoryRateLimiters(),
    clock,
    config: createDevConfig(),
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
  };
  await dependencies.database.trails.publishTrail(BUNDLED_TRAIL);
  const { baseUrl, closeListener } = await listenOnLoopback(
    express().use(createSwitchMiddleware(switches), createApp(dependencies)),
  );
  const stopMailWorker = startMailWorker(dependencies);
  return {
    baseUrl,
    dependencies,
    clock,
    inbox,
    switches,
    stopServer: () => {
      closeListener();
      return stopMailWorker();
    },
  };
}
