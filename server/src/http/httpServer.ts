import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';

/** Above the 60 s idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_MS = 50;
const DRAIN_TIMEOUT_MS = 20_000;

export interface ListeningAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** `stop` waits for the requests in progress, and aborts those that outlast `DRAIN_TIMEOUT_MS`. */
export async function startHttpServer(
  app: Express,
  { host, port }: ListeningAddress
): Promise<RunningServer> {
  const server = app.listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // close() ends only the connections that are idle at the time of the call.
      server.close();
      const interval = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_MS
      );
      const timeout = setTimeout(
        () => server.closeAllConnections(),
        DRAIN_TIMEOUT_MS
      );
      await once(server, 'close');
      clearInterval(interval);
      clearTimeout(timeout);
    },
  };
}
