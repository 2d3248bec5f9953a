import { pipeline } from 'node:stream/promises';
import { uuidSchema, type Endpoint, type EndpointOutput } from '@folego/core';
import type { Express, Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { authenticateAccessToken, type Session } from '../sessions/session';
import { createProviderAuthenticator, getBearerToken } from './authentication';
import { parseJsonBody, receiveBody } from './jsonBody';
import { createProviderQueue } from './providerQueue';
import { parseRequestBody, parseRequestPart } from './validation';

/** A stalled download would otherwise keep its file in memory. */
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
  providerApiKey: string | undefined,
  apiNames: readonly ApiName[] = API_NAMES
) {
  const authenticateProvider = createProviderAuthenticator(providerApiKey);
  const providerQueue = createProviderQueue(context.pool);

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
        await receiveBody(endpoint, request, response);
        const result = await handler(parseInput(endpoint, request, undefined));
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
        await receiveBody(endpoint, request, response);
        const input = parseInput(endpoint, request, session);
        const result = await handler({ ...input, receivedAtMs });
        await sendResult(endpoint, response, result);
      });
    },

    addProviderRoute<E extends Endpoint>(
      endpoint: E,
      handler: RouteHandler<E, void>
    ): void {
      addRoute('provider-api', endpoint, async (request, response) => {
        authenticateProvider(getBearerToken(request));
        const { employerId } = request.params;
        await providerQueue.runInEmployerOrder(
          endpoint,
          employerId,
          async () => {
            // A slow upload or download must not hold a share of the pool.
            await receiveBody(endpoint, request, response);
            const result = await providerQueue.runOnPoolShare(endpoint, () =>
              handler(parseInput(endpoint, request, undefined))
            );
            await sendResult(endpoint, response, result);
          }
        );
      });
    },
  };
}

function parseInput<E extends Endpoint, Caller>(
  { params, query, body, requiresIdempotencyKey }: E,
  request: Request,
  session: Caller
) {
  return {
    session,
    request,
    params: params && parseRequestPart(params, request.params, 'path'),
    query: query && parseRequestPart(query, request.query, 'query'),
    body: body && parseRequestBody(body, parseJsonBody(request.body)),
    idempotencyKey:
      requiresIdempotencyKey &&
      parseRequestPart(
        uuidSchema,
        request.get('Idempotency-Key'),
        'Idempotency-Key'
      ),
  } as RouteInput<E, Caller>;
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
