import { employeeEndpoints, errorResponseSchema } from '@folego/core';
import { startEndpointServer } from '../support/endpointServer';
import { createFixtures } from './fixtures';

function createInitialState() {
  return {
    /** `normal`, `slow`, `unreachable` or `refusing`. */
    mode: 'normal',
    /** Modes by endpoint name, which take precedence over `mode`. */
    endpointModes: {},
    /** The delay of `slow` mode, which fake timers can skip. It exceeds the app's request timeout. */
    delayMs: 20_000,
    /** The response of `refusing` mode. */
    refusal: { status: 503, code: 'SERVICE_UNAVAILABLE' },
    /** Response bodies, or functions from a request to a body, by endpoint name. */
    fixtures: createFixtures(),
    /** Oldest first, in every mode. */
    requests: [],
    /** Requests and fixtures that failed their schema. */
    contractErrors: [],
  };
}

async function serveRequest(server, request, response) {
  const endpoint = employeeEndpoints[request.name];
  server.requests.push(request);
  for (const part of ['params', 'query', 'body'])
    endpoint[part]?.parse(request[part]);

  const mode = server.endpointModes[request.name] ?? server.mode;
  if (mode === 'unreachable') return response.destroy();
  if (mode === 'refusing') {
    const { status, code } = server.refusal;
    const message = 'The fake server is in refusing mode';
    return response
      .status(status)
      .json(errorResponseSchema.parse({ code, message }));
  }
  if (mode === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, server.delayMs).unref());
  }

  const fixture = server.fixtures[request.name];
  const body = typeof fixture === 'function' ? await fixture(request) : fixture;
  response.status(endpoint.status).send(endpoint.response?.parse(body));
}

/**
 * Runs a server for the calling test file that answers the employee routes from fixtures. It has no
 * business rules and accepts any token. Its state is reset before each test.
 */
export function setUpFakeServer() {
  const server = {
    getRequests: (name) =>
      server.requests.filter((request) => request.name === name),
  };

  function handleRequest(request, response) {
    return serveRequest(server, request, response).catch((error) => {
      server.contractErrors.push(`${request.name}: ${error.message}`);
      response.destroy();
    });
  }

  beforeAll(async () => {
    Object.assign(server, await startEndpointServer(handleRequest));
  });
  beforeEach(() => {
    Object.assign(server, createInitialState());
  });
  afterEach(() => expect(server.contractErrors).toEqual([]));
  afterAll(() => server.stop());
  return server;
}
