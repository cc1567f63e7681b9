// Calls the API over HTTP as one signed-in person, or as nobody.
import assert from 'node:assert/strict';

/**
 * `get`, `post`, `put`, `patch` and `delete` assert success and resolve to the reply's body.
 * `request` resolves to `{ status, headers, body }` whatever the status. `target.url` is read on
 * each call, so a client outlives a restart of its server.
 */
export function createClient(target, token) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(target.url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    const reply = {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
    target.checkReply?.(method, path, reply);
    return reply;
  }

  const succeeding = (method) => async (path, body, headers) => {
    const reply = await request(method, path, body, headers);
    assert.equal(reply.status, 200, `${method} ${path}: ${reply.body.code} ${reply.body.message}`);
    return reply.body;
  };

  /** Asserts that a call is refused with `code`, and resolves to the refusal. */
  async function refused(code, method, path, body, headers) {
    const reply = await request(method, path, body, headers);
    assert.equal(reply.body.code, code, `${method} ${path}: ${reply.status} ${reply.body.message}`);
    return reply.body;
  }

  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, succeeding(name)]);
  return { token, request, refused, ...Object.fromEntries(methods) };
}
