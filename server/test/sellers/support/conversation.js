// Speaks as a seller, and reads what they were sent. All of it is sample data.
import { samplePhone } from '../../support/market.js';

let serial = 5000;

export const threadPath = (phone, action = '') =>
  `/staff/threads/${encodeURIComponent(phone)}${action && `/${action}`}`;

export const outboundOf = ({ messages }) => messages.filter(({ direction }) => direction === 'out');

export const iso = (time) => new Date(time).toISOString();

export function sellerOf(market, phone = samplePhone(++serial)) {
  const seen = new Set();
  const thread = () => market.thread(phone);

  /** The bodies of the texts to this seller since the last look. */
  async function heard() {
    const fresh = outboundOf(await thread()).filter(({ id }) => !seen.has(id));
    fresh.forEach(({ id }) => seen.add(id));
    return fresh.map(({ body }) => body);
  }

  /** Sends each text in turn, and resolves to the replies to the last, as one string. */
  async function say(...texts) {
    let replies;
    for (const text of texts) {
      const { body, ...extra } = typeof text === 'string' ? { body: text } : text;
      await market.text(phone, body, extra);
      replies = await heard();
    }
    return replies.join('\n');
  }

  const act = (action, body) => market.staff.post(threadPath(phone, action), body);
  return { phone, thread, heard, say, act };
}

/** An open listing whose seller has been sent offer 1 at $18,000 and offer 2 at $19,250. */
export async function menuSent(market, values) {
  const dealers = [await market.addDealer({ phone: '03 5550 1234' }), await market.addDealer()];
  const listing = await market.publish(values);
  await market.quote(dealers[0], listing, 18_000);
  await market.quote(dealers[1], listing, 19_250);
  await market.runJobs();
  const seller = sellerOf(market, listing.seller.phone);
  const menu = (await seller.heard()).at(-1);
  const view = () => market.staff.get(`/staff/listings/${listing.id}`);
  return { dealers, listing, seller, menu, view, closesAt: Date.parse(listing.closesAt) };
}
