// The OpenAPI description, made from the schemas that validate requests and those in replies/.
import { REFUSALS } from '@dealer-car-buying/rules/refusals';
import { z } from 'zod';
import { VERSION } from '../config/version.js';
import { REPLIES } from '../replies/index.js';
import { NAMED } from '../replies/parts.js';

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

const referenceTo = (name) => `#/components/schemas/${name}`;

/** Every reply as a named JSON schema. One with no name of its own takes its first call's. */
function describeReplies() {
  for (const [call, reply] of REPLIES) {
    const id = call.toLowerCase().replaceAll(/[^a-z]+/g, '-');
    if (!reply.mediaType && !NAMED.has(reply)) NAMED.add(reply, { id });
  }
  const { schemas } = z.toJSONSchema(NAMED, { io: 'input', uri: referenceTo });
  return Object.fromEntries(
    Object.entries(schemas).map(([name, { $schema, $id, ...schema }]) => [name, schema]),
  );
}

function replyContentOf({ method, path }) {
  const reply = REPLIES.get(`${method.toUpperCase()} ${path}`);
  if (!reply) return undefined;
  if (reply.mediaType) return { [reply.mediaType]: {} };
  return { 'application/json': { schema: { $ref: referenceTo(NAMED.get(reply).id) } } };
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
    200: { description: 'Done', content: replyContentOf(route) },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

export function describeApi(routes) {
  const schemas = describeReplies();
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
      schemas,
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused', content } },
    },
  };
}
