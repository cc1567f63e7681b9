// Generated bad input, against every route of the OpenAPI description, gets no 500.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR } from '@dealer-car-buying/rules/durations';
import { ROUTES } from '../../src/routes/index.js';
import { sign } from '../../src/utils/signatures.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { ADMIN_EMAIL, PASSWORD, WEBHOOK_SECRET } from '../support/market.js';
import { badRequestsFor } from './support/badRequests.js';

const NEEDS_DRAFT = /photos|verify|publish|pictures|^patch \/staff\/listings/;
const NEEDS_DEAL = /fall-through|deals/;

const SOUND_FIELDS = {
  ...{ email: 'someone@example.com', ownerEmail: 'somebody@example.com', displayName: 'Sam' },
  ...{ password: PASSWORD, currentPassword: PASSWORD, code: 'no-such-code', token: 'sample-token' },
  ...{ name: 'Sample Cars', licenceNumber: 'LMCT 1', states: ['VIC'], bodyTypes: ['Sedan'] },
  ...{ state: 'VIC', bodyType: 'Sedan', make: 'Toyota', size: 'card' },
  ...{ amount: 20_000, offerNumber: 1, reason: 'A reason', body: 'Hello', lastEventId: 1 },
  ...{ at: 1_800_000_000, event: 'sms:received' },
};

/** Fresh records for one call to work on, as the values of its parameters and fields. */
async function setScene(market, call) {
  const dealer = await market.addDealer({ states: ['TAS'] });
  const manager = await market.addManager(dealer);
  let listing = await (NEEDS_DRAFT.test(call) ? market.addDraft : market.publish)({ state: 'TAS' });
  if (listing.status === 'open') await market.quote(dealer, listing, 18_000);
  if (NEEDS_DEAL.test(call)) await market.accept(listing, 1);
  listing = await market.staff.get(`/staff/listings/${listing.id}`);

  const ids = {
    members: manager.me.id,
    dealerships: dealer.dealership.id,
    deals: listing.deal?.id,
  };
  const { phone } = listing.seller;
  // A text whose id has been seen is not read again.
  const values = (textId = crypto.randomUUID()) => ({
    ...SOUND_FIELDS,
    status: call.includes('/sms/') ? 1 : 'active',
    id: call.includes('/sms/') ? textId : (ids[/\/(\w+)\/{id}/.exec(call)?.[1]] ?? listing.id),
    photoId: listing.photos[0].id,
    photoIds: listing.photos.map(({ id }) => id),
    quoteId: listing.quotes[0]?.id,
    phone,
    from: phone,
    payload: { messageId: textId, sender: phone, message: 'Hello' },
  });
  return { dealer, values };
}

/** Signs a call in each of the ways that gateways do. */
function asGateway({ url, headers, body }) {
  const id = new URLSearchParams(url.split('?')[1]).get('id');
  const proof = new URLSearchParams({
    secret: WEBHOOK_SECRET,
    signature: sign(WEBHOOK_SECRET, String(id)),
  });
  const signature = sign(WEBHOOK_SECRET, body instanceof FormData ? '' : (body ?? ''), '1');
  return {
    url: `${url}&${proof}`,
    headers: { ...headers, 'x-timestamp': '1', 'x-signature': signature },
    body,
  };
}

async function tokenFor(market, dealer, { description = '', security }) {
  if (!security) return WEBHOOK_SECRET;
  return /runIntake|administer/.test(description)
    ? (await market.signIn(ADMIN_EMAIL)).token
    : dealer.token;
}

describeOnBothDatabases('bad input', ({ start }) => {
  it('gets a refusal or a success from every route, and never a 500', async (t) => {
    const market = await start();
    const { paths } = await market.nobody.get('/openapi.json');
    const operations = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
    );
    assert.equal(operations.length, ROUTES.length);

    const faults = [];
    let count = 0;
    for (const { path, method, operation } of operations) {
      const { dealer, values } = await setScene(market, `${method} ${path}`);
      const authorization = `Bearer ${await tokenFor(market, dealer, operation)}`;
      for (const request of badRequestsFor(path, operation, values)) {
        const { url, headers, body } = path.startsWith('/sms/') ? asGateway(request) : request;
        const init = { method: method.toUpperCase(), headers: { authorization, ...headers }, body };
        const response = await fetch(market.url + url, init);
        const refusal = response.ok ? await response.body?.cancel() : await response.json();
        if (response.status >= 500 || (refusal && !(refusal.code && refusal.message))) {
          faults.push(
            `${response.status} ${method} ${url.slice(0, 150)} ${String(body).slice(0, 150)}`,
          );
        }
        // Failed sign-ins would otherwise lock the rest out before they are read.
        if (response.status === 429) market.clock.advance(HOUR);
        count++;
      }
    }
    assert.deepEqual(faults, []);
    t.diagnostic(`${count} requests to ${operations.length} routes`);
    // What was let in must not break the jobs that read it later.
    await market.runJobs();
  });
});
