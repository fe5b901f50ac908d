import { apiErrorSchema, DEFAULT_LIMITS, type Route } from '@modem/core';
import type { OpenAPIV3_1 } from 'openapi-types';
import { z } from 'zod';
import { version } from '../../../../../package.json';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema => {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
};
const jsonContent = (schema: object): object => ({ content: { 'application/json': { schema } } });

function parameters({ path, query }: Route): object[] {
  const { properties = {}, required = [] } = query ? jsonSchema(query, 'input') : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function operation(route: Route): object {
  const { summary, access = 'customer', body, response } = route;
  const { bodyBytes, perMinute } = { ...DEFAULT_LIMITS, ...route.limits };
  const isOpen = access === 'public' || access === 'demo';
  return {
    summary,
    description: `Access: ${access}. Limits: ${perMinute} calls a minute, ${bodyBytes} bytes.`,
    security: isOpen ? [] : [{ [access === 'operator' ? 'operator' : 'customer']: [] }],
    parameters: parameters(route),
    ...(body && { requestBody: { required: true, ...jsonContent(jsonSchema(body, 'input')) } }),
    responses: {
      ...(response
        ? { 200: { description: 'Done', ...jsonContent(jsonSchema(response, 'output')) } }
        : { '2XX': { description: 'Done, with no JSON body' } }),
      default: { description: 'Refused', ...jsonContent({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(routes: Route[]): OpenAPIV3_1.Document {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Modem Manager', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(apiErrorSchema, 'output') as OpenAPIV3_1.SchemaObject },
      securitySchemes: {
        customer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        operator: { type: 'http', scheme: 'bearer' },
      },
    },
  };
}
