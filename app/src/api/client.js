// The one way to the server: adds the token, gives up after 10 s, and gives every failure one shape.
import { create, isCancel } from 'axios';
import { bearer, REQUEST_TIMEOUT_MS, SERVER_URL, VERSION_HEADER } from '../config/server';
import { FAILURES } from '../utils/failures';

const GATEWAY_STATUSES = [502, 503, 504];

const http = create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: VERSION_HEADER,
  transitional: { clarifyTimeoutError: true },
});

let session = { getToken: () => null, onReply() {}, onFailure() {} };

/** Lets the store supply the token and hear how each request ended. */
export function connectClient(listener) {
  session = listener;
}

function failureOf(error) {
  if (isCancel(error)) return FAILURES.cancelled;
  if (error.code === 'ETIMEDOUT') return FAILURES.timeout;
  if (!error.response) return FAILURES.unreachable;

  const { status, data } = error.response;
  if (data?.code) return { status, code: data.code, message: data.message, fields: data.fields };
  return GATEWAY_STATUSES.includes(status) ? FAILURES.unreachable : FAILURES.unexpected;
}

/** An answer that arrives after its session ended is dropped, so it cannot refill the cache. */
async function send({ headers, ...config }) {
  const { getToken, onReply, onFailure } = session;
  const token = getToken();
  const { data, failure } = await http
    .request({
      baseURL: SERVER_URL,
      ...config,
      headers: { ...(token && bearer(token)), ...headers },
    })
    .catch((error) => ({ failure: failureOf(error) }));

  if (token && token !== getToken()) throw FAILURES.cancelled;
  if (failure) {
    onFailure(failure, { url: config.url, signedIn: Boolean(token) });
    throw failure;
  }
  onReply(data);
  return data;
}

/**
 * Sends an axios request and resolves with the reply's body, or rejects with { code, message, fields }.
 * @param {{ subject: string, what: string }} [config.action] Describes a change, so that a lost reply
 *   is reported as `unknown_outcome` and followed up. `subject` names the record, such as
 *   `listing:<id>`, and `what` fits "whether … was saved". Both are kept on the device.
 */
export function request({ action, ...config }) {
  if (!action) return send(config);
  return session.track(action, (id) =>
    send({ ...config, headers: { ...config.headers, 'Action-Id': id } }),
  );
}
