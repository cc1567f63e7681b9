// Checks real replies against the description that the server publishes.
import assert from 'node:assert/strict';
import Ajv from 'ajv/dist/2020.js';
import { describeApi } from '../../src/routes/describeApi.js';
import { ROUTES } from '../../src/routes/index.js';

const validators = new Map();
let ajv;
let operations;

/** The description lets a later release add fields. A test does not, so that a leaked one shows. */
const refusingOtherFields = (_key, value) =>
  value?.type === 'object' && value.properties ? { additionalProperties: false, ...value } : value;

function learn(text) {
  const { paths, components } = JSON.parse(
    text.replaceAll('"#/components', '"api#/components'),
    refusingOtherFields,
  );
  ajv = new Ajv({ strict: false, validateFormats: false, inlineRefs: false }).addSchema(
    { components },
    'api',
  );
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { responses }]) => ({
      name: `${method} ${path}`,
      pattern: new RegExp(`^${method} ${path.replaceAll(/\{\w{1,20}\}/g, '[^/]+')}$`),
      content: responses[200].content,
    })),
  );
}

/** `reply` is `{ status, headers, body }`. Refusals are not checked. */
export function checkReply(method, path, { status, headers, body }) {
  if (status !== 200 || path.startsWith('/app')) return;
  if (!ajv) learn(JSON.stringify(describeApi(ROUTES)));
  const call = `${method.toLowerCase()} ${path.split('?')[0]}`;
  const { name, content } =
    operations.find((each) => each.name === call) ??
    operations.find(({ pattern }) => pattern.test(call));
  const [[mediaType, { schema }]] = Object.entries(content);
  assert.equal(headers.get('content-type').split(';')[0], mediaType, name);
  if (!schema) return;
  if (!validators.has(name)) validators.set(name, ajv.compile(schema));
  const validate = validators.get(name);
  assert.ok(
    validate(body),
    `${name} is not as /openapi.json describes it: ${JSON.stringify(validate.errors)}`,
  );
}
