// Speaks as a seller, and reads what they were sent. All of it is sample data.
import { createClient } from '../../support/client.js';
import { WEBHOOK_SECRET, sampleJpeg, samplePhone } from '../../support/market.js';

let serial = 5000;

export const threadPath = (phone, action = '') =>
  `/staff/threads/${encodeURIComponent(phone)}${action && `/${action}`}`;

export const outboundOf = ({ messages }) => messages.filter(({ direction }) => direction === 'out');

export const iso = (time) => new Date(time).toISOString();

export const kindsOf = ({ tasks }) => tasks.map(({ kind }) => kind);

export const SAMPLE_VIN = '6T1BF3FK40X123456';

/** A plain seller's answer to each question, in the order in which they are asked. */
export const PLAIN_ANSWERS = {
  registration: 'ABC123',
  state: 'VIC',
  vehicle: '2019 Toyota Camry sedan',
  odometerKm: '85000',
  askingPrice: '21000',
  condition: 'No',
  vin: SAMPLE_VIN,
  name: 'Sam Sample, Geelong',
  photos: null,
  confirm: 'YES',
};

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

  /** Sends a picture message of `files`, or of that many sample pictures, and resolves to the replies. */
  async function show(files, body = '') {
    const form = new FormData();
    const fields = { id: crypto.randomUUID(), from: phone, body };
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    for (const bytes of files.length ? files : Array(files).fill(await sampleJpeg())) {
      form.append('photo', new Blob([bytes]), 'car.jpg');
    }
    await createClient(market, WEBHOOK_SECRET).post('/sms/inbound', form);
    return (await heard()).join('\n');
  }

  /** Gives plain answers until `question` is asked or, without one, until the car is ready. */
  async function answerUntil(question = null, answers = {}) {
    let replies;
    let asked = (await thread().catch(() => ({ question: 'registration' }))).question;
    for (let left = 12; asked !== question; left -= 1) {
      if (!left || !asked) throw new Error(`Never asked ${question}. Last: ${replies}`);
      const answer = { ...PLAIN_ANSWERS, suburb: 'Geelong', ...answers }[asked];
      replies = await (answer ? say(answer) : show(3));
      asked = (await thread()).question;
    }
    return replies;
  }

  return { phone, thread, heard, say, show, answerUntil, act };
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
