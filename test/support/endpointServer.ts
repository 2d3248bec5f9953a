import { once } from 'node:events';
import { employeeEndpoints } from '@folego/core';
import express from 'express';

/**
 * Serves every employee route on a free loopback port with
 * `handleRequest({ name, params, query, body, headers, method, url }, response)`.
 */
export async function startEndpointServer(handleRequest) {
  const app = express().use(express.json());
  for (const [name, endpoint] of Object.entries(employeeEndpoints)) {
    app[endpoint.method](endpoint.path, (request, response) => {
      const { body, headers, method, url } = request;
      const params = { ...request.params };
      const query = { ...request.query };
      return handleRequest(
        { name, params, query, body, headers, method, url },
        response
      );
    });
  }
  const server = app.listen(0, '127.0.0.1');
  // An idle timeout could close a connection just as the client reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
