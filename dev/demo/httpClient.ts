import type { Endpoint, EndpointInput, EndpointOutput } from '@folego/core';

type RequestParts<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'body')]: EndpointInput<E, Part>;
};

export interface HttpClient {
  /** Rejects unless the server accepts the request. */
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    parts: RequestParts<E>
  ): Promise<EndpointOutput<E, 'response'>>;
}

export function createHttpClient(
  serverUrl: string,
  bearerToken?: string
): HttpClient {
  async function callEndpoint(
    endpoint: Endpoint,
    { params = {}, body }: { params?: Record<string, string>; body?: unknown }
  ) {
    const method = endpoint.method.toUpperCase();
    const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
      encodeURIComponent(String(params[name]))
    );
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify(body),
    }).catch((cause) => {
      throw new Error(
        `No response from ${serverUrl}. Is "npm run dev" running with the same PORT?`,
        { cause }
      );
    });
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`
      );
    }
    return endpoint.response?.parse(await response.json());
  }

  return { callEndpoint } as HttpClient;
}
