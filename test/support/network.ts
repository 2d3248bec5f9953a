import { startEndpointServer } from './endpointServer';

const FORWARDED_HEADERS = [
  'authorization',
  'content-type',
  'idempotency-key',
  'x-app-version',
];

/** The network between the app and `serverUrl`. Faults apply to the next call of a named endpoint. */
export function createNetwork(serverUrl, isOnline) {
  const pendingFaults = [];
  const requests = [];

  function takeFault(name) {
    const index = pendingFaults.findIndex((fault) => fault.name === name);
    return index < 0 ? {} : pendingFaults.splice(index, 1)[0];
  }

  async function forwardRequest({ method, url, headers, body }) {
    const response = await fetch(serverUrl + url, {
      method,
      headers: Object.entries(headers).filter(([name]) =>
        FORWARDED_HEADERS.includes(name)
      ),
      body: JSON.stringify(body),
    });
    return { status: response.status, text: await response.text() };
  }

  async function handleRequest(request, response) {
    if (!isOnline()) return response.destroy();
    requests.push(request);
    const fault = takeFault(request.name);
    if (fault.dropsRequest) return response.destroy();

    const result = await forwardRequest(request).catch(() => null);
    await fault.release;
    if (!result || fault.dropsResponse) return response.destroy();
    response.status(result.status).type('json').end(result.text);
  }

  return {
    /** What the app sent while online, oldest first. */
    requests,
    getRequests: (name) => requests.filter((request) => request.name === name),
    startProxy: () => startEndpointServer(handleRequest),

    /** The request never reaches the server. */
    dropNextRequest(name) {
      pendingFaults.push({ name, dropsRequest: true });
    },

    /** The server handles the request, and the connection breaks before the response. */
    dropNextResponse(name) {
      pendingFaults.push({ name, dropsResponse: true });
    },

    /** The server handles the request, and the response waits until the returned function is called. */
    holdNextResponse(name) {
      let releaseResponse;
      const release = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      pendingFaults.push({ name, release });
      return releaseResponse;
    },
  };
}
