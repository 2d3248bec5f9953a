import express, { type Request, type Response } from 'express';
import { ApiError } from '../errors/apiError';

const DEFAULT_BODY_LIMIT = '64kb';
/** A stalled upload would otherwise keep its employer's later writes waiting. */
const UPLOAD_IDLE_TIMEOUT_MS = 15_000;
/** The largest valid body, a close with 100,000 results, has 400,000 values. */
const MAX_VALUE_COUNT = 1_000_000;
/** Every JSON value but the outermost follows one of these. */
const VALUE_DELIMITERS = Buffer.from('[{,');

/** Resolves to undefined if the request has no JSON body. */
export async function readJsonBody(
  request: Request,
  response: Response,
  limit = DEFAULT_BODY_LIMIT
): Promise<unknown> {
  const parseBody = express.json({
    limit,
    verify: (_request, _response, bytes) => assertValueCountInLimit(bytes),
  });
  request.socket.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
  await new Promise<void>((resolve, reject) => {
    parseBody(request, response, (error) =>
      error ? reject(error) : resolve()
    );
    // The parser never calls back when a compressed upload is aborted.
    response.once('close', resolve);
  });
  request.socket.setTimeout(0);
  return request.body;
}

/** A byte limit alone does not bound memory: `JSON.parse` turns each `[` into a 50-byte array. */
function assertValueCountInLimit(bytes: Buffer): void {
  let valueCount = 0;
  for (const delimiter of VALUE_DELIMITERS) {
    let index = bytes.indexOf(delimiter);
    while (index !== -1 && valueCount <= MAX_VALUE_COUNT) {
      valueCount += 1;
      index = bytes.indexOf(delimiter, index + 1);
    }
  }
  if (valueCount <= MAX_VALUE_COUNT) return;
  throw new ApiError(
    'PAYLOAD_TOO_LARGE',
    `The request body exceeds ${MAX_VALUE_COUNT} JSON values`
  );
}
