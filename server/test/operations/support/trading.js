// Keeps a server busy with quotes, texts and acceptances, and later holds it to what it answered.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_STEPS = 5000;
const TEXTS_PER_PHONE = 20;
export const QUOTES_PER_DEAL = 12;

let textCount = 0;

/** `stop` resolves to what was acknowledged. The trading also ends when the server is gone. */
export function startTrading(market, dealers, listings) {
  const acknowledged = { quotes: [], texts: [], deals: [] };
  let isStopped = false;

  async function repeat(act, times = MAX_STEPS) {
    try {
      for (let step = 0; step < times && !isStopped; step++) await act(step);
    } catch (error) {
      // A lost connection is a TypeError; a wrong answer is an assertion's error.
      if (!(error instanceof TypeError)) throw error;
    }
  }

  const quoteAs = (dealer) => async (step) => {
    const listingId = listings[step % listings.length].id;
    const amount = 10_000 + step;
    const { status } = await dealer.request('put', `/listings/${listingId}/quote`, { amount });
    assert.ok([200, 409].includes(status), `a quote was answered with ${status}`);
    if (status === 200)
      acknowledged.quotes.push({ listingId, dealershipId: dealer.dealership.id, amount });
  };

  async function text() {
    const number = textCount++;
    const phone = `+61${491_600_000 + Math.floor(number / TEXTS_PER_PHONE)}`;
    const body = `Sample text ${number}`;
    await market.text(phone, body);
    acknowledged.texts.push({ phone, body });
  }

  async function untilQuoted(count) {
    while (acknowledged.quotes.length < count && !isStopped) await sleep(1);
  }

  async function accept(step) {
    await untilQuoted((step + 1) * QUOTES_PER_DEAL);
    const listingId = listings[step].id;
    const { status, body } = await market.staff.request(
      'post',
      `/staff/listings/${listingId}/accept`,
      { offerNumber: 1 },
    );
    assert.ok([200, 409].includes(status), `an acceptance was answered with ${status}`);
    if (status === 200) acknowledged.deals.push({ listingId, amount: body.deal.amount });
  }

  // The last listing stays open, so that quotes keep being written.
  const work = Promise.all([
    ...dealers.map((dealer) => repeat(quoteAs(dealer))),
    repeat(text),
    repeat(accept, listings.length - 1),
  ]);
  // A failure must not leave anyone waiting for more quotes.
  work.catch(() => (isStopped = true));

  async function stop() {
    isStopped = true;
    await work;
    return acknowledged;
  }
  return { acknowledged, untilQuoted, stop };
}

/** A listing has a whole deal or no trace of one, and each quote agrees with its history. */
export function assertWhole({ status, quotes, deal, timeline }) {
  for (const quote of quotes) assert.equal(quote.amount, quote.revisions.at(-1).amount);
  const winners = quotes.filter((quote) => quote.status === 'accepted');
  const acceptances = timeline.filter(({ kind }) => kind === 'accepted');
  const others = quotes.filter((quote) => !winners.includes(quote));
  assert.equal(status, deal ? 'accepted' : 'open');
  assert.deepEqual(
    winners.map(({ amount }) => amount),
    deal ? [deal.amount] : [],
  );
  assert.equal(acceptances.length, winners.length);
  for (const quote of others) assert.equal(quote.status, deal ? 'lost' : 'active');
}

export async function assertKept(market, listings, { quotes, texts, deals }) {
  const stored = new Map();
  for (const { id } of listings) stored.set(id, await market.staff.get(`/staff/listings/${id}`));
  stored.forEach(assertWhole);

  for (const { listingId, dealershipId, amount } of quotes) {
    const quote = stored.get(listingId).quotes.find((one) => one.dealershipId === dealershipId);
    assert.ok(
      quote?.revisions.some((one) => one.amount === amount),
      `a quote of ${amount} was lost`,
    );
  }
  for (const { listingId, amount } of deals)
    assert.equal(stored.get(listingId).deal?.amount, amount);
  for (const phone of new Set(texts.map((text) => text.phone))) {
    const bodies = (await market.thread(phone)).messages.map(({ body }) => body);
    for (const text of texts.filter((one) => one.phone === phone)) {
      assert.ok(bodies.includes(text.body), `"${text.body}" was lost`);
    }
  }
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, () => make()));
