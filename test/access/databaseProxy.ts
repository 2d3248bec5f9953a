import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Forwards a loopback port to PostgreSQL, so that a test can cut off one server process. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  const server = createServer((socket) => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    sockets.push(socket, databaseSocket);
    socket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => socket.destroy());
    socket.pipe(databaseSocket).pipe(socket);
  });
  const listenOnPort = (proxyPort) =>
    once(server.listen(proxyPort, '127.0.0.1'), 'listening');
  await listenOnPort(0);

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: proxyUrl.href,
    restart: () => listenOnPort(Number(proxyUrl.port)),
    /** Stops forwarding on the open connections, without closing them. New ones work. */
    silenceConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
