// Every order of any three steps ends as a small model of the rules says that it must.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { expireDueListings } from '../../../src/services/listings/expireListings.js';
import { describeOnBothDatabases } from '../../support/databases.js';
import { dealerPath, setStatus, staffPath } from '../support.js';
import { assertOneOutcome } from './oneOutcome.js';
import { createPublisher } from './publisher.js';

// The model is `{ status, offers }`. A step changes it and says whether the step is allowed.
function end(model, status, quoteStatus) {
  if (model.status !== 'open') return false;
  model.status = status;
  for (const offer of model.offers) if (offer.status === 'active') offer.status = quoteStatus;
  return true;
}

function changeStanding(model, offerNumber, change) {
  const offer = model.offers[offerNumber - 1];
  const isStanding = offer.status === 'active';
  if (isStanding) Object.assign(offer, change);
  return isStanding;
}

const isOk = async (reply) => {
  const { status } = await reply;
  assert.ok([200, 403, 409].includes(status), `a step got ${status}`);
  return status === 200;
};
const quoting = (who, amount) => (scene) =>
  isOk(scene[who].request('put', dealerPath(scene.listing, 'quote'), { amount }));
const staffing =
  (action, body) =>
  ({ market, listing }) =>
    isOk(market.staff.request('post', staffPath(listing, action), body));
const accepting = (offerNumber) => ({
  run: staffing('accept', { offerNumber }),
  predict: (model) =>
    changeStanding(model, offerNumber, { status: 'accepted' }) && end(model, 'accepted', 'lost'),
});

const STEPS = {
  raise: {
    run: quoting('first', 19_500),
    predict: (model) => changeStanding(model, 1, { amount: 19_500 }),
  },
  rivalQuote: {
    run: quoting('rival', 20_000),
    predict: (model) =>
      model.status === 'open' && model.offers.push({ amount: 20_000, status: 'active' }) > 0,
  },
  accept: accepting(1),
  secondAccept: accepting(2),
  expiry: {
    run({ market, listing }) {
      market.clock.set(listing.closesAt);
      return expireDueListings(market.context).then(() => true);
    },
    predict: (model) => (end(model, 'expired', 'expired'), true),
  },
  withdrawal: {
    run: staffing('withdraw'),
    predict: (model) => end(model, 'withdrawn', 'withdrawn'),
  },
  closure: {
    run: ({ market, first }) => setStatus(market, first, 'closed').then(() => true),
    predict: (model) => (changeStanding(model, 1, { status: 'withdrawn' }), true),
  },
};

const ordersOf = (names, length) =>
  length
    ? names.flatMap((name) =>
        ordersOf(
          names.filter((other) => other !== name),
          length - 1,
        ).map((rest) => [name, ...rest]),
      )
    : [[]];
const ORDERS = ordersOf(Object.keys(STEPS), 3);

function predict(order) {
  const model = {
    status: 'open',
    offers: [18_000, 19_250].map((amount) => ({ amount, status: 'active' })),
  };
  const allowed = Object.fromEntries(order.map((name) => [name, STEPS[name].predict(model)]));
  return { ...model, allowed };
}

/** Gives a function that plays steps on a fresh listing, and resolves to what `predict` gives. */
async function createStage(market) {
  const [second, rival] = [await market.addDealer(), await market.addDealer()];
  const publish = await createPublisher(market);
  let first;
  return async (names, { together = false } = {}) => {
    first ??= await market.addDealer();
    const scene = { market, first, rival, listing: await publish() };
    await market.quote(first, scene.listing, 18_000);
    await market.quote(second, scene.listing, 19_250);
    if (names.includes('closure')) first = null;

    const allowed = {};
    const play = async (name) => (allowed[name] = await STEPS[name].run(scene));
    if (together) await Promise.all(names.map(play));
    else for (const name of names) await play(name);

    const listing = await market.staff.get(staffPath(scene.listing));
    assertOneOutcome(listing);
    const { seller } = await second.get(dealerPath(listing));
    assert.equal(Boolean(seller), Boolean(allowed.secondAccept));
    const offers = listing.quotes
      .toSorted((a, b) => a.offerNumber - b.offerNumber)
      .map(({ amount, status }) => ({ amount, status }));
    return { status: listing.status, offers, allowed };
  };
}

describeOnBothDatabases('any three steps', ({ start }) => {
  it('end as the rules say, in each of their 210 orders', async () => {
    const play = await createStage(await start());
    assert.equal(ORDERS.length, 210);
    for (const order of ORDERS)
      assert.deepEqual({ order, ...(await play(order)) }, { order, ...predict(order) });
  });

  it('end as one of their orders would when they are sent at once', async () => {
    const play = await createStage(await start());
    for (const names of ORDERS.filter(([a, b, c]) => a < b && b < c)) {
      const result = await play(names, { together: true });
      const isPossible = ordersOf(names, 3).some((order) =>
        isDeepStrictEqual(predict(order), result),
      );
      assert.ok(isPossible, `no order gives ${JSON.stringify(result)}`);
    }
  });
});
