import { pipeline } from 'node:stream/promises';
import { uuidSchema, type Endpoint, type EndpointOutput } from '@folego/core';
import type { Express, Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { authenticateAccessToken, type Session } from '../sessions/session';
import { createProviderAuthenticator, getBearerToken } from './authentication';
import { readJsonBody } from './jsonBody';
import { createProviderQueue } from './providerQueue';
import { parseRequestBody, parseRequestPart } from './validation';

/** A stalled download would otherwise keep its slot in the provider queue. */
const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

export const API_NAMES = ['employee-api', 'provider-api'] as const;
export type ApiName = (typeof API_NAMES)[number];

/** A handler returns this to send a download instead of JSON. */
export class FileResponse {
  constructor(
    readonly fileName: string,
    readonly chunks: string[] | AsyncIterable<string>
  ) {}
}

interface RouteInput<E extends Endpoint, Caller> {
  session: Caller;
  params: EndpointOutput<E, 'params'>;
  query: EndpointOutput<E, 'query'>;
  body: EndpointOutput<E, 'body'>;
  idempotencyKey: E extends { requiresIdempotencyKey: true }
    ? string
    : undefined;
  request: Request;
}

type RouteHandler<E extends Endpoint, Caller, Extra = unknown> = (
  input: RouteInput<E, Caller> & Extra
) => Promise<EndpointOutput<E, 'response'> | FileResponse>;

export type RouteRegistry = ReturnType<typeof createRouteRegistry>;

/**
 * Each route authenticates, then reads and validates the request, then calls its handler.
 * The routes of an API that is not in `apiNames` are left out.
 */
export function createRouteRegistry(
  app: Express,
  context: ServerContext,
  providerApiKey: string,
  apiNames: readonly ApiName[] = API_NAMES
) {
  const authenticateProvider = createProviderAuthenticator(providerApiKey);
  const runInProviderQueue = createProviderQueue(context.pool);

  function addRoute(
    apiName: ApiName,
    { method, path }: Endpoint,
    handleRequest: RequestHandler
  ): void {
    if (apiNames.includes(apiName)) app[method](path, handleRequest);
  }

  return {
    addPublicRoute<E extends Endpoint & { isPublic: true }>(
      endpoint: E,
      handler: RouteHandler<E, void>
    ): void {
      addRoute('employee-api', endpoint, async (request, response) => {
        const input = await readInput(endpoint, request, response);
        const result = await handler({ ...input, session: undefined });
        await sendResult(endpoint, response, result);
      });
    },

    addEmployeeRoute<E extends Endpoint>(
      endpoint: E,
      handler: RouteHandler<E, Session, { receivedAtMs: number }>
    ): void {
      addRoute('employee-api', endpoint, async (request, response) => {
        const receivedAtMs = performance.now();
        const token = getBearerToken(request);
        const session = await authenticateAccessToken(context, token);
        const input = await readInput(endpoint, request, response);
        const result = await handler({ ...input, session, receivedAtMs });
        await sendResult(endpoint, response, result);
      });
    },

    addProviderRoute<E extends Endpoint>(
      endpoint: E,
      handler: RouteHandler<E, void>
    ): void {
      addRoute('provider-api', endpoint, async (request, response) => {
        authenticateProvider(getBearerToken(request));
        await runInProviderQueue(request, async () => {
          const input = await readInput(endpoint, request, response);
          const result = await handler({ ...input, session: undefined });
          await sendResult(endpoint, response, result);
        });
      });
    },
  };
}

async function readInput<E extends Endpoint>(
  endpoint: E,
  request: Request,
  response: Response
) {
  const { params, query, body, bodyLimit, requiresIdempotencyKey } = endpoint;
  const json = body && (await readJsonBody(request, response, bodyLimit));
  return {
    request,
    params: params && parseRequestPart(params, request.params, 'path'),
    query: query && parseRequestPart(query, request.query, 'query'),
    body: body && parseRequestBody(body, json),
    idempotencyKey:
      requiresIdempotencyKey &&
      parseRequestPart(
        uuidSchema,
        request.get('Idempotency-Key'),
        'Idempotency-Key'
      ),
  } as Omit<RouteInput<E, unknown>, 'session'>;
}

async function sendResult(
  endpoint: Endpoint,
  response: Response,
  result: unknown
): Promise<void> {
  response.status(endpoint.status);
  if (result instanceof FileResponse) await sendFile(response, result);
  else if (endpoint.response) response.json(result);
  else response.end();
}

function sendFile(response: Response, file: FileResponse): Promise<void> {
  response.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS);
  return pipeline(file.chunks, response.attachment(file.fileName));
}
