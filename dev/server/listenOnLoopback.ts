import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError } from '@goodspoke/server/src/errors';

interface LoopbackListener {
  baseUrl: string;
  closeListener: () => void;
}

/** Port 0 selects a free port. */
export async function listenOnLoopback(
  handler: RequestListener,
  port = 0,
): Promise<LoopbackListener> {
  const server = createServer(handler).listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: Error) => {
    throw new OperatorError(`${error.message}; set PORT to another port`);
  });
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    closeListener: () => server.close().closeAllConnections(),
  };
}
