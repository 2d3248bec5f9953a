import { timingSafeEqual } from 'node:crypto';
import { uuidSchema, type Endpoint, type EndpointOutput } from '@folego/core';
import express, { type Express, type Request } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import { authenticateAccessToken, type Session } from '../sessions/session';
import { parseRequestPart } from './validation';

const DEFAULT_BODY_LIMIT = '64kb';

/** A handler returns this to send a download instead of JSON. */
export class FileResponse {
  constructor(
    readonly fileName: string,
    readonly content: string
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

type RouteHandler<E extends Endpoint, Caller> = (
  input: RouteInput<E, Caller>
) => Promise<EndpointOutput<E, 'response'> | FileResponse>;

export type RouteRegistry = ReturnType<typeof createRouteRegistry>;

/** Each route authenticates, then reads and validates the request, then calls its handler. */
export function createRouteRegistry(
  app: Express,
  context: ServerContext,
  providerApiKey: string
) {
  function addRoute<E extends Endpoint, Caller>(
    endpoint: E,
    authenticate: (request: Request) => Promise<Caller> | Caller,
    handler: RouteHandler<E, Caller>
  ): void {
    const route = app.route(endpoint.path);
    route[endpoint.method](async (request, response, next) => {
      response.locals.session = await authenticate(request);
      next();
    });
    if (endpoint.body) {
      route[endpoint.method](
        express.json({ limit: endpoint.bodyLimit ?? DEFAULT_BODY_LIMIT })
      );
    }
    route[endpoint.method](async (request, response) => {
      const input = parseRequest(endpoint, request, response.locals.session);
      const result = await handler(input as RouteInput<E, Caller>);
      response.status(endpoint.status);
      if (result instanceof FileResponse)
        response.attachment(result.fileName).send(result.content);
      else if (endpoint.response) response.json(result);
      else response.end();
    });
  }

  function authenticateEmployee(request: Request): Promise<Session> {
    return authenticateAccessToken(context, getBearerToken(request));
  }

  function authenticateProvider(request: Request): void {
    if (
      !timingSafeEqual(
        computeSha256(getBearerToken(request)),
        computeSha256(providerApiKey)
      )
    ) {
      throw new ApiError(
        'UNAUTHENTICATED',
        'The bearer token is not the provider API key'
      );
    }
  }

  return {
    addPublicRoute: <E extends Endpoint & { isPublic: true }>(
      endpoint: E,
      handler: RouteHandler<E, void>
    ) => addRoute(endpoint, () => {}, handler),
    addEmployeeRoute: <E extends Endpoint>(
      endpoint: E,
      handler: RouteHandler<E, Session>
    ) => addRoute(endpoint, authenticateEmployee, handler),
    addProviderRoute: <E extends Endpoint>(
      endpoint: E,
      handler: RouteHandler<E, void>
    ) => addRoute(endpoint, authenticateProvider, handler),
  };
}

function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.get('Authorization') ?? ''
  )?.[1];
  if (!token)
    throw new ApiError(
      'UNAUTHENTICATED',
      'The Authorization header has no bearer token'
    );
  return token;
}

function parseRequest(endpoint: Endpoint, request: Request, session: unknown) {
  const { params, query, body, requiresIdempotencyKey } = endpoint;
  if (body && request.body === undefined) {
    throw new ApiError(
      'VALIDATION_FAILED',
      'body: is required, with Content-Type application/json'
    );
  }
  return {
    session,
    request,
    params: params && parseRequestPart(params, request.params, 'path'),
    query: query && parseRequestPart(query, request.query, 'query'),
    body: body && parseRequestPart(body, request.body, 'body'),
    idempotencyKey:
      requiresIdempotencyKey &&
      parseRequestPart(
        uuidSchema,
        request.get('Idempotency-Key'),
        'Idempotency-Key'
      ),
  };
}
