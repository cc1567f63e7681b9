// A seller's picture message, through the inbound route.
import { createClient } from '../../support/client.js';
import { WEBHOOK_SECRET, photoForm, sampleJpeg } from '../../support/market.js';

export async function sendPicture(server, from, body = '') {
  const form = photoForm(await sampleJpeg({ background: 'orange' }));
  for (const field of Object.entries({ id: crypto.randomUUID(), from, body }))
    form.append(...field);
  return createClient(server, WEBHOOK_SECRET).post('/sms/inbound', form);
}
