import { once } from 'node:events';
import path from 'node:path';
import { runCommand } from '@goodspoke/server/src/cli/runCommand';
import { FakeClock } from '../fakes/FakeClock';
import { PREVIEW_PATH } from '../protocol';
import { getDevDatabaseUrl } from './databases';
import { startDevServer } from './devServer';
import { prepareDevDatabase, storeClockOffset } from './devState';

const DEFAULT_PORT = 3000;

runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const { jwtSecret, clockOffsetMs } = await prepareDevDatabase(databaseUrl, false);
  const clock = new FakeClock();
  clock.setOffset(clockOffsetMs);

  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: path.join(__dirname, '../vite.config.mts'),
    server: { middlewareMode: true, ws: { host: '127.0.0.1', port: port + 1 } },
  });
  const server = await startDevServer({
    databaseUrl,
    jwtSecret,
    port,
    clock,
    servePreview: vite.middlewares,
    onClockChange: (offsetMs) => storeClockOffset(databaseUrl, offsetMs),
  });
  console.log(`Goodspoke is running. Open ${server.baseUrl}${PREVIEW_PATH}`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([vite.close(), server.stopServer()]);
});
