import {
  APP_VERSION_HEADER,
  employeeEndpoints,
  errorResponseSchema,
  healthEndpoints,
  isBodyRequired,
  uuidSchema,
  type Endpoint,
} from '@folego/core';
import { providerEndpoints } from '@folego/core/provider';
import { z } from 'zod';
import { version } from '../../package.json';
import { appVersionSchema } from '../../server/src/http/appVersion';

type Direction = 'input' | 'output';

export function buildOpenApiDocument() {
  const paths: Record<string, object> = {};
  for (const [tag, endpoints] of Object.entries({
    employee: employeeEndpoints,
    provider: providerEndpoints,
  })) {
    for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = {
        ...paths[path],
        [endpoint.method]: { operationId, ...buildOperation(endpoint, tag) },
      };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Fôlego API', version },
    paths,
    components: {
      securitySchemes: {
        employee: {
          type: 'http',
          scheme: 'bearer',
          description: 'An access token',
        },
        provider: {
          type: 'http',
          scheme: 'bearer',
          description: 'One of the keys in PROVIDER_API_KEY',
        },
      },
      parameters: {
        AppVersion: {
          name: APP_VERSION_HEADER,
          in: 'header',
          description:
            'A version below MIN_APP_VERSION gets 426 APP_UPDATE_REQUIRED',
          schema: convertSchema(appVersionSchema, 'input'),
        },
      },
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: buildContent(errorResponseSchema, 'output'),
        },
      },
    },
  };
}

function buildOperation(endpoint: Endpoint, tag: string) {
  const { summary, isPublic, params, query, body, status, response } = endpoint;
  const headers =
    endpoint.requiresIdempotencyKey &&
    z.object({ 'Idempotency-Key': uuidSchema });
  const checksAppVersion =
    tag === 'employee' &&
    !Object.values<Endpoint>(healthEndpoints).includes(endpoint);
  return {
    summary,
    tags: [tag],
    security: isPublic ? [] : [{ [tag]: [] }],
    parameters: [
      ...buildParameters(params, 'path'),
      ...buildParameters(query, 'query'),
      ...buildParameters(headers, 'header'),
      ...(checksAppVersion
        ? [{ $ref: '#/components/parameters/AppVersion' }]
        : []),
    ],
    requestBody: body && {
      required: isBodyRequired(body),
      content: buildContent(body, 'input'),
    },
    responses: {
      [status]: {
        description: 'Success',
        content: response && buildContent(response, 'output'),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function buildParameters(
  objectSchema: z.ZodObject | undefined,
  location: string
) {
  if (!objectSchema) return [];
  const { properties = {}, required = [] } = convertSchema(
    objectSchema,
    'input'
  );
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function buildContent(schema: z.ZodType, direction: Direction) {
  return { 'application/json': { schema: convertSchema(schema, direction) } };
}

function convertSchema(schema: z.ZodType, direction: Direction) {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: direction });
  return jsonSchema;
}
