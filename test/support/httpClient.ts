import supertest from 'supertest';

export function createHttpClient(url, bearerToken) {
  const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
  const createSender = (method) => (path, body) =>
    supertest(url)[method](path).set(headers).send(body);
  return {
    get: createSender('get'),
    put: createSender('put'),
    post: createSender('post'),
    delete: createSender('delete'),
  };
}

/** Returns the body of a set-up request, and throws if the server refused it. */
export async function requireSuccess(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(`Unexpected status ${response.status}: ${response.text}`);
  return response.body;
}
