// What the simulation can do to a listing. Any action may be refused, but none may fail.
import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { parse } from 'csv-parse/sync';
import { dealerPath, staffPath } from '../support.js';
import { wordsOf } from './sealed.js';

async function attempt(client, ...call) {
  const { status, body } = await client.request(...call);
  assert.ok(status < 500, `${call[0]} ${call[1]} got ${status}`);
  client.replies?.push(Buffer.isBuffer(body) ? parse(body, { bom: true }).flat() : body);
  return status === 200 ? body : null;
}

const oneOf = (list, roll) => list[roll % list.length];
const offerNumberOf = ({ listing, roll }) => oneOf(listing.quotes, roll)?.offerNumber ?? 1;
const byStaff = ({ market, listing }, action, body) =>
  attempt(market.staff, 'post', staffPath(listing, action), body);

async function quote({ dealer, listing, ledger, roll }, sendCount = 1) {
  // Amounts drift up, so most raises are taken. The last two digits are the dealership's own.
  const amount = 10_000 + (ledger.quotes.length * 3 + (roll % 8)) * 100 + dealer.number;
  const headers = { 'idempotency-key': crypto.randomUUID() };
  const send = () => attempt(dealer, 'put', dealerPath(listing, 'quote'), { amount }, headers);
  const replies = await Promise.all(Array.from({ length: sendCount }, send));
  if (replies.some(Boolean)) ledger.quotes.push({ dealershipId: dealer.dealership.id, amount });
}

async function accept(scene) {
  const accepted = await byStaff(scene, 'accept', { offerNumber: offerNumberOf(scene) });
  if (!accepted) return;
  assert.equal(scene.ledger.deal, null, 'two acceptances were acknowledged');
  scene.ledger.deal = accepted.deal;
}

async function textChoice(scene) {
  const body = String(offerNumberOf(scene));
  await scene.market.text(scene.listing.seller.phone, body);
  scene.ledger.texts.push(body);
}

function withdrawQuote(scene) {
  const id = oneOf(scene.listing.quotes, scene.roll)?.id;
  return id && byStaff(scene, `quotes/${id}/withdraw`, { reason: 'Mistyped' });
}

async function deactivate({ market, dealer, roll }) {
  const status = roll % 3 ? 'suspended' : 'closed';
  const path = `/staff/dealerships/${dealer.dealership.id}/status`;
  const isChanged = await attempt(market.staff, 'put', path, { status });
  if (isChanged && dealer.inactive !== 'closed') dealer.inactive = status;
}

const byDealer = ({ dealer, listing }, action, body) =>
  attempt(dealer, 'post', dealerPath(listing, action), body);

function star({ dealer, listing }) {
  dealer.starredIds.add(listing.id);
  return attempt(dealer, 'put', dealerPath(listing, 'star'));
}

function reportProblem({ dealer, listing }) {
  const problem = { reason: 'other', note: wordsOf(dealer) };
  return listing.deal && attempt(dealer, 'post', `/deals/${listing.deal.id}/problems`, problem);
}

function nearClosing({ market, listing }) {
  market.clock.advance(
    Math.max(0, Date.parse(listing.closesAt) - 30 * MINUTE - market.clock.now()),
  );
  return market.runJobs();
}

/** Does what Needs attention offers for the listing, or sets it aside. */
async function attendTo(scene) {
  const { attention, requests, askingPrice } = scene.listing;
  const request = requests.find(({ resolvedAt }) => !resolvedAt);
  if (request) return byStaff(scene, `requests/${request.id}/answer`);
  if (scene.roll % 3 === 0) return byStaff(scene, 'set-aside');
  const remedy = { unsold: 'relist', no_quotes: 'correct' }[attention];
  if (!remedy) return attention && byStaff(scene, 'complete');
  const terms = { askingPrice: askingPrice - 1000, publish: scene.roll % 3 === 1 };
  const relisted = await byStaff(scene, remedy, terms);
  return relisted && scene.addCar(relisted);
}

/** Each is `[weight, run]`, where `run` takes `{ market, dealer, listing, ledger, roll, addCar }`. */
export const ACTIONS = {
  quote: [20, (scene) => quote(scene)],
  retriedQuote: [4, (scene) => quote(scene, 2)],
  accept: [5, accept],
  textChoice: [3, textChoice],
  withdrawQuote: [2, withdrawQuote],
  withdraw: [1, (scene) => byStaff(scene, 'withdraw')],
  fallThrough: [2, (scene) => byStaff(scene, 'fall-through', { reason: 'No show' })],
  complete: [
    2,
    ({ dealer, listing }) =>
      listing.deal && attempt(dealer, 'post', `/deals/${listing.deal.id}/complete`),
  ],
  pass: [1, ({ dealer, listing }) => attempt(dealer, 'put', dealerPath(listing, 'pass'))],
  star: [3, star],
  note: [2, (scene) => byDealer(scene, 'notes', { body: wordsOf(scene.dealer) })],
  askToWithdraw: [
    1,
    (scene) => byDealer(scene, 'withdrawal-request', { note: wordsOf(scene.dealer) }),
  ],
  reportProblem: [2, reportProblem],
  nearClosing: [2, nearClosing],
  attendTo: [8, attendTo],
  deactivate: [1, deactivate],
  wait: [3, ({ market, roll }) => market.clock.advance((roll % 30) * HOUR)],
  runJobs: [5, ({ market }) => market.runJobs()],
};

const TAB_PATHS = ['new', 'quoted', 'done'].map((tab) => `/listings?tab=${tab}`);

/** What a dealer's app fetches to show its three tabs, its shortlist, its export and one listing. */
export const lookAround = (dealer, listing) =>
  Promise.all(
    [dealerPath(listing), ...TAB_PATHS, '/listings?starred=true', '/deals.csv'].map((path) =>
      attempt(dealer, 'get', path),
    ),
  );
