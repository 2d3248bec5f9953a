import type { Endpoint } from '@folego/core';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../errors/apiError';

const DEFAULT_BODY_LIMIT = '64kb';
/** A stalled upload would otherwise keep its employer's later writes waiting. */
const UPLOAD_IDLE_TIMEOUT_MS = 15_000;
/** The largest valid body, a close with 100,000 results, has 400,000 values. */
const MAX_VALUE_COUNT = 1_000_000;
/** Every JSON value but the outermost follows one of these. */
const VALUE_DELIMITERS = ['[', '{', ','];

/** Stores the text of a JSON body in `request.body`, if the endpoint takes one. */
export async function receiveBody(
  { body, bodyLimit = DEFAULT_BODY_LIMIT }: Endpoint,
  request: Request,
  response: Response
): Promise<void> {
  if (!body) return;
  const readText = express.text({ type: 'json', limit: bodyLimit });
  request.socket.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
  await new Promise<void>((resolve, reject) => {
    readText(request, response, (error) => (error ? reject(error) : resolve()));
    // readText never calls back when a compressed upload is aborted.
    response.once('close', resolve);
  });
  request.socket.setTimeout(0);
}

/** Returns undefined for a missing or empty body. */
export function parseJsonBody(text: string | undefined): unknown {
  if (!text) return undefined;
  assertValueCountInLimit(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `body: is not JSON: ${(error as Error).message}`
    );
  }
}

/** A byte limit alone does not bound memory: `JSON.parse` turns each `[` into a 50-byte array. */
function assertValueCountInLimit(text: string): void {
  let valueCount = 0;
  for (const delimiter of VALUE_DELIMITERS) {
    let index = text.indexOf(delimiter);
    while (index !== -1 && valueCount <= MAX_VALUE_COUNT) {
      valueCount += 1;
      index = text.indexOf(delimiter, index + 1);
    }
  }
  if (valueCount <= MAX_VALUE_COUNT) return;
  throw new ApiError(
    'PAYLOAD_TOO_LARGE',
    `The request body exceeds ${MAX_VALUE_COUNT} JSON values`
  );
}
