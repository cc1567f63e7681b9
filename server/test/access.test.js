// Calls every route as every kind of caller, against the outcomes written down in access/.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { REPLIES } from '../src/replies/index.js';
import { ROUTES } from '../src/routes/index.js';
import { ACCOUNT_ROWS } from './access/accountRows.js';
import { LISTING_ROWS } from './access/listingRows.js';
import { PHONE_ROWS } from './access/phoneRows.js';
import { CALLERS, OK, createScene } from './access/scene.js';
import { SERVER_ROWS } from './access/serverRows.js';
import { TEXT_ROWS } from './access/textRows.js';
import { describeOnBothDatabases } from './support/databases.js';

/**
 * A row is `'METHOD /path': [outcomes, prepare?]`. `prepare(scene, caller)` sets up a call that
 * succeeds for whoever is allowed, and gives the path's parameters with any `body`, `query` and
 * `token` (in place of the caller's).
 */
const ROWS = { ...ACCOUNT_ROWS, ...LISTING_ROWS, ...SERVER_ROWS, ...TEXT_ROWS, ...PHONE_ROWS };

it('has a row and a described reply for every route, and no other', () => {
  const names = ROUTES.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  assert.deepEqual(Object.keys(ROWS).sort(), names.sort());
  assert.deepEqual([...REPLIES.keys()].sort(), names);
});

/** Resolves to OK or the refusal's code, without waiting for a stream to end. */
async function outcomeOf({ url, checkReply }, name, { token, body, query, ...params }) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]));
  const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: token && { authorization: `Bearer ${token}` },
    body: body instanceof FormData || body instanceof Blob ? body : JSON.stringify(body),
  });
  if (!response.ok) return (await response.json()).code;
  const { status, headers } = response;
  const isJson = headers.get('content-type').includes('json');
  checkReply(method, path, {
    status,
    headers,
    body: await (isJson ? response.json() : response.body.cancel()),
  });
  return OK;
}

describeOnBothDatabases('access', ({ start }) => {
  let scene;
  before(async () => void (scene = await createScene(await start())));

  for (const [name, [expected, prepare]] of Object.entries(ROWS)) {
    it(name, async () => {
      const outcomes = {};
      let call;
      for (const role of CALLERS) {
        const caller = scene.callers[role];
        // A refused call changes nothing, so the next one can use what was prepared for it.
        if (!call || expected[role] === OK) call = (await prepare?.(scene, caller)) ?? {};
        outcomes[role] = await outcomeOf(scene, name, { token: caller.token, ...call });
        if (outcomes[role] === OK) call = null;
      }
      assert.deepEqual(outcomes, expected);
    });
  }
});
