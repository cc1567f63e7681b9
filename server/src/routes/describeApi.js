// The OpenAPI description, made from the schemas that validate requests.
import { REFUSALS } from '@dealer-car-buying/rules/refusals';
import { z } from 'zod';
import { VERSION } from '../config/version.js';

const PLACES = { params: 'path', query: 'query', headers: 'header' };

const REFUSAL = z.object({
  code: z.enum(Object.keys(REFUSALS)),
  message: z.string().describe('Fit to show'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field'),
});

function toJsonSchema(schema) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const parametersOf = (route) =>
  Object.entries(PLACES).flatMap(([part, place]) => {
    const { properties = {}, required = [] } = route[part] ? toJsonSchema(route[part]) : {};
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: place,
      required: required.includes(name),
      schema,
    }));
  });

function requestBodyOf({ body, takesPhotos, takesCsv }) {
  if (takesCsv) return { content: { 'text/csv': { schema: { type: 'string' } } } };
  const schema = body ? toJsonSchema(body) : { type: 'object' };
  const photo = { type: 'string', contentMediaType: 'application/octet-stream' };
  const content = {
    ...(body && { 'application/json': { schema } }),
    ...(takesPhotos && {
      'multipart/form-data': { schema: { ...schema, properties: { ...schema.properties, photo } } },
    }),
  };
  return body || takesPhotos ? { content } : undefined;
}

const operationOf = (route) => ({
  summary: route.summary,
  ...(route.access !== 'public' && {
    description: `Needs the capability ${[route.access].flat().join(' or ')}.`,
    security: [{ bearer: [] }],
  }),
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    200: { description: 'Done' },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operationOf(route) };
  }
  const content = { 'application/json': { schema: toJsonSchema(REFUSAL) } };
  return {
    openapi: '3.1.0',
    info: { title: 'Dealer Car Buying', version: VERSION },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused', content } },
    },
  };
}
