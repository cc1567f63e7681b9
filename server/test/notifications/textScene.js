// A market whose dealers can be texted. The mobile is a sample from the range kept for fiction.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { codeInText, createRecordingGateway } from '../support/recordingGateway.js';

export const MOBILE = '+61491578957';
export const WAIT = 30 * SECOND;

export async function startWithTexts(start, env) {
  const sms = createRecordingGateway();
  const market = await start({ sms, env: { LOG_LEVEL: 'silent', ...env } });

  /** Resolves to what has been texted to the mobile once that much time has passed. */
  async function textsAfter(milliseconds = 0, phone = MOBILE) {
    market.clock.advance(milliseconds);
    await market.runJobs();
    return sms.takeFor(phone);
  }

  async function confirmMobile(dealer, choices, phone = MOBILE) {
    await dealer.post('/me/texts/code', { phone });
    const [text] = await textsAfter(0, phone);
    await dealer.post('/me/texts/confirm', { code: codeInText(text), ...choices });
    return dealer;
  }

  const addTextedDealer = async (...given) => confirmMobile(await market.addDealer(), ...given);

  async function win(dealer) {
    const listing = await market.publish({ model: 'Prius' });
    await market.quote(dealer, listing, 19_000);
    return market.accept(listing, 1);
  }

  return Object.assign(market, { sms, textsAfter, confirmMobile, addTextedDealer, win });
}
