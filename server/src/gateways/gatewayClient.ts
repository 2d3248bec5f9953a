export const GATEWAY_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 64 * 1024;

export interface GatewaySettings {
  url: string;
  apiKey: string;
}

class GatewayStatusError extends Error {
  override name = 'GatewayStatusError';

  constructor(readonly gatewayStatus: number) {
    super(`The gateway responded with status ${gatewayStatus}`);
  }
}

class GatewayResponseTooLargeError extends Error {
  override name = 'GatewayResponseTooLargeError';

  constructor() {
    super(`The gateway's response exceeds ${MAX_RESPONSE_BYTES} bytes`);
  }
}

/** Posts `body` as JSON and returns the response text. Rejects unless the status is 2xx. */
export async function postToGateway(
  { url, apiKey }: GatewaySettings,
  body: object,
  headers: Record<string, string> = {}
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      ...headers,
      'Authorization': `Bearer ${apiKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
    // With 'error', Node 20's fetch does not abort a response body that has stalled.
    redirect: 'manual',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  if (response.ok) return readResponseText(response);
  await response.body?.cancel();
  throw new GatewayStatusError(response.status);
}

async function readResponseText({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  // Leaving the loop by an error cancels the download.
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES)
      throw new GatewayResponseTooLargeError();
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}
