import { errorSchema } from '@footprint/core/contract/fields';
import * as z from 'zod/mini';
import { multipart, signedIn } from './guards';
import { API_PREFIX } from './router';
import { ROUTES, type Route } from './table';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const FILE = { type: 'string', contentMediaType: 'application/octet-stream' } as const;

/** A request is described as it is sent, before defaults, and a reply as it is received. */
const describe = (schema: z.ZodMiniType, io: 'input' | 'output'): JsonSchema => {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: ({ jsonSchema }) => {
      // A format says it better than its pattern, and later releases may add fields to a reply.
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    },
  });
  return described;
};

const asJson = (schema: object): object => ({ 'application/json': { schema } });

const parametersIn = (place: 'path' | 'query', schema: z.ZodMiniObject | undefined): object[] => {
  const { properties = {}, required = [] } = schema ? describe(schema, 'input') : {};
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
};

const asUpload = (fields: JsonSchema): object => ({
  'multipart/form-data': {
    schema: {
      ...fields,
      properties: { ...fields.properties, file: FILE },
      required: [...(fields.required ?? []), 'file'],
    },
  },
});

const operationOf = ([, , guards, { summary, params, query, body, reply, status = 200 }]: Route): object => ({
  summary,
  security: guards.includes(signedIn) ? [{ token: [] }] : [],
  parameters: [...parametersIn('path', params), ...parametersIn('query', query)],
  requestBody: body && {
    required: true,
    content: (guards.includes(multipart) ? asUpload : asJson)(describe(body, 'input')),
  },
  responses: {
    [reply ? status : 204]: {
      description: 'Done',
      content: reply === 'file' ? { '*/*': { schema: FILE } } : reply && asJson(describe(reply, 'output')),
    },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

/** The API as OpenAPI 3.1, from the routes and the schemas that they parse with. */
export const describeApi = (): object => {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of ROUTES) {
    const [method, path] = route;
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Carbon Footprint API', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Why the call failed',
          content: asJson(describe(z.object({ error: errorSchema }), 'output')),
        },
      },
    },
  };
};
