import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/** A loopback TCP proxy to a test database, for cutting and restoring connections. */
export class DatabaseProxy {
  sockets = new Set();
  isConnected = true;
  trigger = null;

  /** Returns the database's URL through the proxy. */
  async startProxy(databaseUrl) {
    const { host, port } = new pg.Client(databaseUrl);
    const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    this.server = net.createServer({ noDelay: true }, (client) =>
      this.isConnected
        ? this.forwardData(client, net.connect(target).setNoDelay())
        : client.destroy(),
    );
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(databaseUrl);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', this.server.address().port);
    return url.href;
  }

  forwardData(client, upstream) {
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      this.sockets.add(socket);
      socket.on('error', () => undefined).on('close', () => peer.destroy());
    }
    let isTriggered = false;
    client.on('data', (chunk) => {
      isTriggered ||= this.trigger !== null && chunk.includes(this.trigger);
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => (isTriggered ? this.cutConnections() : client.write(chunk)));
  }

  /** PostgreSQL executes the next statement that contains `sqlText`, but its response is lost. */
  cutAfterStatement(sqlText) {
    this.trigger = sqlText;
  }

  cutConnections() {
    this.isConnected = false;
    this.trigger = null;
    for (const socket of this.sockets) socket.destroy();
    this.sockets.clear();
  }

  restoreConnections() {
    this.isConnected = true;
  }

  stopProxy() {
    this.cutConnections();
    this.server.close();
  }
}
