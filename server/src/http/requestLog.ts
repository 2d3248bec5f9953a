import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const REQUEST_ID_HEADER = 'X-Request-Id';
/** A UUID, with or without hyphens. Free text from a client could hold personal data. */
const REQUEST_ID_PATTERN = /^[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}$/i;

/** Gives each request an id, returns it in `X-Request-Id`, and logs one line per response. */
export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    // The default line holds the URL, the headers and the client's address.
    wrapSerializers: false,
    serializers: { req: () => undefined },
    customSuccessObject: describeResponse,
    customErrorObject: (request, response, _error, defaults) =>
      describeResponse(request, response, defaults),
  });
}

/** Names the route by its pattern, because a path or a query can hold personal data. */
export function describeRequest({ id, method, route }: Request) {
  return { requestId: id, method, route: route?.path };
}

function describeResponse(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number }
) {
  return {
    ...describeRequest(request),
    status: response.headersSent ? response.statusCode : undefined,
    durationMs: responseTime,
  };
}

function assignRequestId(request: Request, response: Response): string {
  const header = request.get(REQUEST_ID_HEADER) ?? '';
  const requestId = REQUEST_ID_PATTERN.test(header) ? header : randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}
