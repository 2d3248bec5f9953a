import { randomUUID } from 'node:crypto';
import { employeeEndpoints } from '@folego/core';
import { createHttpClient } from '../support/httpClient';

/** `[name, endpoint]` entries. */
export const PROTECTED_EMPLOYEE_ENDPOINTS = Object.entries(
  employeeEndpoints
).filter(([, endpoint]) => !endpoint.isPublic);

/** A path parameter that is missing from `params` gets a random UUID. */
export function sendEndpointRequest(
  server,
  endpoint,
  { token, params = {}, query = {}, body }
) {
  const path = endpoint.path.replace(
    /:(\w+)/g,
    (_match, name) => params[name] ?? randomUUID()
  );
  const http = createHttpClient(server.url, token);
  return http[endpoint.method](path, body)
    .query(query)
    .set('Idempotency-Key', randomUUID());
}
