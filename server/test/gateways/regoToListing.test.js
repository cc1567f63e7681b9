// One car from its rego to a published listing: texts through the real Kannel, and pictures by MM7.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import sharp from 'sharp';
import { dealerPath, staffPath } from '../listings/support.js';
import { outboundOf, threadPath } from '../sellers/support/conversation.js';
import { sampleJpeg } from '../support/market.js';
import { until } from '../support/waiting.js';
import { startKannel, withKannel } from './support/kannel.js';
import { deliverReq, picture, postMm7 } from './support/mm7.js';
import { answerQuestions } from './support/seller.js';

const PHONE = '+61491570156';

it('goes from a rego through Kannel, with pictures by MM7, to a listing', withKannel, async (t) => {
  const { kannel, market, stop } = await startKannel({ SMS_MM7: 'on' });
  t.after(stop);
  const dealer = await market.addDealer();

  async function sendPhotos() {
    const gif = await sharp(await sampleJpeg({ background: 'red' }))
      .gif()
      .toBuffer();
    const parts = [
      picture(await sampleJpeg(), 'base64'),
      picture(await sampleJpeg({ background: 'blue' })),
      { type: 'image/gif', body: gif },
    ];
    const message = deliverReq({
      from: `${PHONE}/TYPE=PLMN`,
      sentAt: new Date().toISOString(),
      parts,
    });
    assert.equal((await postMm7(market, kannel.env.SMS_WEBHOOK_SECRET, message)).status, 200);
  }
  await answerQuestions({ market, kannel }, PHONE, {
    registration: 'Rego 1AB2CD',
    photos: sendPhotos,
  });

  const draft = await market.staff.post(threadPath(PHONE, 'draft'));
  await market.staff.post(staffPath(draft, 'verify'));
  await market.staff.post(staffPath(draft, 'publish'));
  const listing = await dealer.get(dealerPath(draft));
  assert.deepEqual(
    [listing.status, listing.registration, listing.odometerKm, listing.photos.length],
    ['open', '1AB2CD', 85_000, 3],
  );
  assert.equal((await sharp(await dealer.get(listing.photos[2].url)).metadata()).format, 'jpeg');

  const { texts } = kannel.carrier;
  const live = await until(
    () => texts.find(({ body }) => /\blive\b/.test(body) && body.includes('1AB2CD')),
    'the news',
  );
  await kannel.carrier.report(live, 'DELIVRD');
  const lastStatus = async () => outboundOf(await market.thread(PHONE)).at(-1).status;
  await until(async () => (await lastStatus()) === 'delivered', 'the receipt');
});
