import {
  APP_VERSION_HEADER,
  employeeEndpoints,
  errorResponseSchema,
  type EmployeeEndpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@folego/core';
import axios, { type AxiosResponse } from 'axios';
import { APP_VERSION, reportUpdateRequired } from './appVersion';
import { RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

export type EndpointName = keyof EmployeeEndpoints;

type RequestOptions<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'query' | 'body')]: EndpointInput<E, Part>;
} & (E extends { requiresIdempotencyKey: true }
  ? { idempotencyKey: string }
  : unknown);

type RequestArguments<E extends Endpoint> =
  keyof RequestOptions<E> extends never ? [] : [options: RequestOptions<E>];

interface UntypedRequestOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

export interface ApiClient {
  /** Resolves with the validated response, or rejects with a `RequestError`. */
  callEndpoint<Name extends EndpointName>(
    name: Name,
    ...options: RequestArguments<EmployeeEndpoints[Name]>
  ): Promise<EndpointOutput<EmployeeEndpoints[Name], 'response'>>;
}

/** Calls `sendRequest` with an access token, and again if that token has to be refreshed. */
export type RequestAuthorizer = <Result>(
  sendRequest: (accessToken: string) => Promise<Result>
) => Promise<Result>;

function buildPath(path: string, params: Record<string, string> = {}): string {
  return Object.entries(params).reduce(
    (result, [name, value]) =>
      result.replace(`:${name}`, encodeURIComponent(value)),
    path
  );
}

function parseResponse(endpoint: Endpoint, { status, data }: AxiosResponse) {
  if (status === endpoint.status) {
    if (!endpoint.response) return undefined;
    const result = endpoint.response.safeParse(data);
    if (result.success) return result.data;
  }
  const failure = errorResponseSchema.safeParse(data);
  if (status >= 400 && failure.success) {
    const { code, message, ...details } = failure.data;
    if (code === 'APP_UPDATE_REQUIRED') reportUpdateRequired();
    throw new RequestError(code, status, details);
  }
  if (status >= 500) throw new RequestError('SERVICE_UNAVAILABLE', status);
  // JSON that fails its schema, such as an enum value that a newer server added.
  if (typeof data === 'object')
    throw new RequestError('INVALID_RESPONSE', null);
  // A proxy or a captive portal answered, so `status` says nothing about the API's decision.
  throw new RequestError('NETWORK_ERROR', null);
}

/** Without `authorizeRequest`, the client can only call public endpoints. */
export function createApiClient(
  apiUrl: string,
  authorizeRequest?: RequestAuthorizer
): ApiClient {
  const httpClient = axios.create({
    baseURL: apiUrl,
    headers: { [APP_VERSION_HEADER]: APP_VERSION },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function callEndpoint(
    name: EndpointName,
    options: UntypedRequestOptions = {}
  ) {
    const endpoint: Endpoint = employeeEndpoints[name];

    async function sendRequest(accessToken?: string) {
      const response = await httpClient
        .request({
          method: endpoint.method,
          url: buildPath(endpoint.path, options.params),
          params: options.query,
          data: options.body,
          headers: {
            'Authorization': accessToken && `Bearer ${accessToken}`,
            'Idempotency-Key': options.idempotencyKey,
          },
        })
        .catch(() => {
          throw new RequestError('NETWORK_ERROR', null);
        });
      return parseResponse(endpoint, response);
    }

    return authorizeRequest && !endpoint.isPublic
      ? authorizeRequest(sendRequest)
      : sendRequest();
  }

  return { callEndpoint } as ApiClient;
}
