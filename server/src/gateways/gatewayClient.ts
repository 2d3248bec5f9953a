export const GATEWAY_TIMEOUT_MS = 10_000;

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
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new GatewayStatusError(response.status);
  return text;
}
