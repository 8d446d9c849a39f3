import { MAX_GEO_FILE_BYTES } from '@goodspoke/server/src/geoFiles/geoFile';
import { parseRecording } from '@goodspoke/server/src/geoFiles/recording';
import express, { Router } from 'express';
import type { FakeClock } from '../fakes/FakeClock';
import { CLOCK_OFFSET_HEADER } from '../protocol';
import type { SmtpInbox } from './SmtpInbox';

/** Clock synchronisation, and the routes that the simulator panel uses. */
export function createDevRouter(
  clock: FakeClock,
  inbox: SmtpInbox,
  onClockChange?: (offsetMs: number) => Promise<void>,
): Router {
  return Router()
    .use(async (request, response, next) => {
      const offsetMs = Number(request.get(CLOCK_OFFSET_HEADER));
      if (offsetMs > clock.offsetMs) {
        clock.setOffset(offsetMs);
        await onClockChange?.(offsetMs);
      }
      response.set(CLOCK_OFFSET_HEADER, String(clock.offsetMs));
      next();
    })
    .post('/dev/clock', (_request, response) => {
      response.sendStatus(204);
    })
    .get('/dev/inbox', (_request, response) => {
      response.json(inbox.messages);
    })
    .post('/dev/gpx', express.text({ limit: MAX_GEO_FILE_BYTES }), (request, response) => {
      try {
        response.json(parseRecording(String(request.body)));
      } catch (error) {
        response
          .status(400)
          .type('text')
          .send((error as Error).message);
      }
    });
}
