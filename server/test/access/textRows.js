// Who may call the routes about sellers' texts. No member's token opens a gateway's route.
import * as SmsMessage from '../../src/models/SmsMessage.js';
import { createClient } from '../support/client.js';
import { WEBHOOK_SECRET, photoForm, sampleJpeg, samplePhone } from '../support/market.js';
import { ADMINS, STAFF, always } from './scene.js';

const GATEWAY_ONLY = always('wrong_credentials');

let serial = 5000;

/** A new thread whose seller has texted a rego with a picture. */
async function newThread(scene) {
  const phone = samplePhone(++serial);
  const form = photoForm(await sampleJpeg());
  const fields = { id: crypto.randomUUID(), from: phone, body: 'ABC123' };
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await createClient(scene, WEBHOOK_SECRET).post('/sms/inbound', form);
  await scene.runJobs();
  return scene.thread(phone);
}

const onThread = (body) => async (scene) => ({ phone: (await newThread(scene)).phone, body });

async function onTextInDoubt(scene) {
  const { id } = (await newThread(scene)).messages.at(-1);
  await SmsMessage.update(scene.context.db, id, { attempts: 2, unconfirmed: 'unknown' });
  return { id };
}

export const TEXT_ROWS = {
  'POST /sms/inbound': [GATEWAY_ONLY],
  'POST /sms/kannel': [GATEWAY_ONLY],
  'GET /sms/kannel/receipt': [GATEWAY_ONLY],
  'POST /sms/android': [GATEWAY_ONLY],
  'POST /sms/mm7': [GATEWAY_ONLY],
  'POST /staff/texts/:id/send-again': [STAFF, onTextInDoubt],
  'POST /staff/texts/:id/confirm': [STAFF, onTextInDoubt],

  'POST /staff/sellers/erase': [
    ADMINS,
    async (scene) => ({ body: { phone: (await newThread(scene)).phone } }),
  ],

  'GET /staff/status': [STAFF],
  'POST /staff/practice-texts': [STAFF, () => ({ body: { from: samplePhone(0), body: 'Hello' } })],
  'GET /staff/threads': [STAFF],
  'GET /staff/threads/:phone': [STAFF, onThread()],
  'POST /staff/threads/:phone/messages': [STAFF, onThread({ body: 'Thanks' })],
  'PUT /staff/threads/:phone/claim': [STAFF, onThread()],
  'DELETE /staff/threads/:phone/claim': [STAFF, onThread()],
  'POST /staff/threads/:phone/resolve': [STAFF, onThread()],
  'GET /staff/threads/:phone/messages': [STAFF, onThread()],
  'POST /staff/threads/:phone/questions': [STAFF, onThread({ action: 'end' })],
  'POST /staff/threads/:phone/consent': [STAFF, onThread({ action: 'stop' })],
  'POST /staff/threads/:phone/cars/:carId/drop': [
    STAFF,
    async (scene) => {
      const { phone, cars } = await newThread(scene);
      return { phone, carId: cars[0].id };
    },
  ],
  'POST /staff/pictures/:id/file': [
    STAFF,
    async (scene) => ({ id: (await newThread(scene)).pictures[0].id, body: { isVin: true } }),
  ],
  'POST /staff/threads/:phone/close': [STAFF, onThread()],
  'POST /staff/threads/:phone/enquiries': [STAFF, onThread()],
  'POST /staff/threads/:phone/draft': [STAFF, onThread()],
  'GET /staff/pictures/:id': [
    STAFF,
    async (scene) => ({ id: (await newThread(scene)).pictures[0].id }),
  ],
  'POST /staff/listings/:id/pictures': [
    STAFF,
    async (scene) => {
      const { phone } = await newThread(scene);
      return { id: (await scene.addDraft({ seller: { phone } })).id };
    },
  ],
};
