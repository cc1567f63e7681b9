// Everything that a set of people can read from a server, for comparing two servers.
import { hash } from 'node:crypto';
import { createClient } from '../../support/client.js';

const STAFF_LISTS = ['/staff/listings', '/staff/dealerships', '/staff/threads'];
const DEALER_LISTS = ['new', 'quoted', 'done'].map((tab) => `/listings?tab=${tab}`);

/** Resolves to each reply by its reader and path. Photos are given by their checksums. */
export async function readEverything(server, people) {
  const replies = {};
  for (const { token, me } of people) {
    const client = createClient(server, token);
    async function read(path) {
      const { now: _now, ...body } = await client.get(path);
      replies[`${me.email} ${path}`] = body;
      for (const { url } of [...(body.photos ?? []), ...(body.pictures ?? [])]) {
        replies[`${me.email} ${url}`] = hash('sha256', await client.get(url));
      }
      return body;
    }
    await read('/me');
    for (const list of me.dealership ? DEALER_LISTS : STAFF_LISTS) {
      for (const { id, phone } of (await read(list)).items) {
        const key = list.endsWith('threads') ? encodeURIComponent(phone) : id;
        await read(`${list.split('?')[0]}/${key}`);
      }
    }
  }
  return replies;
}
