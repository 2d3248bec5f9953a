import type { z } from 'zod';

/** One HTTP route. The server, the app's client and the OpenAPI file all read these. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Path parameters are written `:name`. */
  path: string;
  summary: string;
  /** The route takes no bearer token. */
  isPublic?: true;
  /** The route moves money and requires a UUID in `Idempotency-Key`. */
  requiresIdempotencyKey?: true;
  /** Overrides the default limit of 64 kB. */
  bodyLimit?: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType;
}

type SchemaName = 'params' | 'query' | 'body' | 'response';

/** The value that the endpoint's schema accepts, or `void` if it has no such schema. */
export type EndpointInput<E extends Endpoint, Name extends SchemaName> =
  E extends Record<Name, infer Schema> ? z.input<Schema> : void;

/** The value that the endpoint's schema produces, or `void` if it has no such schema. */
export type EndpointOutput<E extends Endpoint, Name extends SchemaName> =
  E extends Record<Name, infer Schema> ? z.output<Schema> : void;

export type EndpointTable = Record<string, Endpoint>;

export function isBodyRequired(bodySchema: z.ZodType): boolean {
  return !bodySchema.safeParse(undefined).success;
}
