// What the tests of Intake do again and again: play a seller, and find parts of the desk.
import { WEBHOOK_SECRET, photoForm, sampleJpeg } from '../../server/test/support/market.js';
import { createClient } from '../../server/test/support/client.js';

export const SELLER = '+61491570156';
export const OTHER_SELLER = '+61491570157';

export const EVERY_FACT =
  "Rego ABC123 VIC, 85,000 km, asking $21,000. My name is Priya Sample and I'm in Geelong";

export const threadPath = (phone) => `intake/${encodeURIComponent(phone)}`;

export const chat = (page) => page.getByRole('log', { name: 'Texts' });

export const replyBox = (page) => page.getByRole('textbox', { name: 'Reply' });

/** Waits for a text to show in the open thread. */
export const inChat = (page, text) => chat(page).getByText(text).last().waitFor();

export async function textPictures(server, from, count) {
  const form = photoForm(await sampleJpeg());
  for (let added = 1; added < count; added++)
    form.append('photo', new Blob([await sampleJpeg({ width: 64 + added })]), 'car.jpg');
  for (const [name, value] of Object.entries({ id: crypto.randomUUID(), from, body: '' }))
    form.append(name, value);
  await createClient(server, WEBHOOK_SECRET).post('/sms/inbound', form);
}

export async function addColleague(server, displayName) {
  const email = `${displayName.split(' ')[0].toLowerCase()}@example.com`;
  const { inviteCode } = await server.staff.post('/staff/members', { email, displayName });
  return server.activate(inviteCode);
}

/** Plays a plain seller from the rego to the YES, and resolves to how many texts that took. */
export async function answerEveryQuestion(server, from) {
  const answers = {
    registration: 'ABC123',
    state: 'VIC',
    vehicle: '2019 Toyota Camry',
    odometerKm: '85000',
    askingPrice: '21k',
    condition: 'No',
    vin: '6T1BF3FK00X123456',
    name: 'Priya Sample, Geelong',
    confirm: 'YES',
  };
  let textCount = 0;
  for (let question = 'registration'; question && textCount < 20; textCount++) {
    if (question === 'photos') await textPictures(server, from, 3);
    else await server.text(from, answers[question]);
    await server.runJobs();
    ({ question } = await server.thread(from));
  }
  return textCount;
}
