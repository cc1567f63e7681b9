// Makes bad requests from an OpenAPI operation: each is a sound request with one part spoilt.
import { photoForm } from '../../support/market.js';
import {
  BAD_BODIES,
  BAD_CURSORS,
  BAD_HEADERS,
  BAD_IMAGES,
  BAD_JSON_VALUES,
  BAD_STRINGS,
} from './badValues.js';

const BAD_URL_PARTS = [...BAD_STRINGS.map(encodeURIComponent), '%', '%ff', '%ed%a0%80'];
const BAD_HEADER_VALUES = BAD_STRINGS.filter((text) => /^[ -~]*$/.test(text));

const objectIn = (schema) => schema.anyOf?.find(({ properties }) => properties) ?? schema;

/** What `sound` gives, with one property, at any depth, spoilt. */
function* spoiltObjects(schema, sound) {
  for (const [name, inner] of Object.entries(objectIn(schema).properties ?? {})) {
    const values = [...BAD_JSON_VALUES, ...spoiltObjects(inner, () => sound()?.[name])];
    for (const value of values) yield { ...sound(), [name]: value };
  }
}

function formOf(image, fields) {
  const form = photoForm(image);
  for (const field of Object.entries(fields)) form.append(...field);
  return form;
}

/** Yields `{ url, headers, body }`. `soundValues()` has a good value for each required name. */
export function* badRequestsFor(path, { parameters, requestBody }, soundValues) {
  const soundOf = (names) => Object.fromEntries(names.map((name) => [name, soundValues()[name]]));
  const schema = requestBody?.content['application/json']?.schema ?? {};
  const soundFields = () => soundOf(objectIn(schema).required ?? []);

  function request({ spoilt = {}, headers, body = requestBody && JSON.stringify(soundFields()) }) {
    const valueOf = (name) => spoilt[name] ?? encodeURIComponent(soundValues()[name]);
    const query = parameters
      .filter(({ name, in: place, required }) => place === 'query' && (required || name in spoilt))
      .map(({ name }) => `${name}=${valueOf(name)}`);
    const url = `${path.replaceAll(/{(\w+)}/g, (_, name) => valueOf(name))}?${query.join('&')}`;
    return { url, headers, body };
  }

  for (const { name, in: place } of parameters) {
    if (place === 'header') {
      for (const value of BAD_HEADER_VALUES) yield request({ headers: { [name]: value } });
      continue;
    }
    const values = [...BAD_URL_PARTS, `a&${name}=b`, ...(name === 'cursor' ? BAD_CURSORS : [])];
    for (const value of values) yield request({ spoilt: { [name]: value } });
  }
  for (const body of spoiltObjects(schema, soundFields))
    yield request({ body: JSON.stringify(body) });
  if (requestBody) {
    for (const body of BAD_BODIES) yield request({ body });
    for (const headers of BAD_HEADERS) yield request({ headers });
  }
  if (requestBody?.content['multipart/form-data']) {
    for (const image of BAD_IMAGES) {
      yield request({ body: formOf(image, soundFields()) });
    }
  }
  yield request({});
}
