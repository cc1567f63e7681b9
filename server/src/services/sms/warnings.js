// Watches the gateway, and says what staff and the operator should know about how texts travel.
import { NOTABLE_OFFSET } from '@dealer-car-buying/rules/clockOffset';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import * as ExpectedMessage from '../../models/ExpectedMessage.js';
import * as GatewayNote from '../../models/GatewayNote.js';
import { noteServerIsUp } from './downtime.js';
import { largestOffset } from './gatewayClock.js';
import { areReportsMissing, markOverdueReports } from './sentReports.js';

/** Turns `{ kind: message }` into a list, without the kinds that have no message. */
const warnings = (messages) =>
  Object.entries(messages)
    .filter(([, message]) => message)
    .map(([kind, message]) => ({ kind, message }));

const inWords = (span) =>
  span < 2 * MINUTE
    ? `${Math.round(span / SECOND)} seconds`
    : `${Math.round(span / MINUTE)} minutes`;

/** Whether a picture message has lately come empty, with no announcement to say whose it was. */
async function isPictureMessageUntraced({ db, clock }) {
  const { at } = await GatewayNote.read(db, 'emptyDownload');
  return clock.now() - at < DAY && !(await ExpectedMessage.listNear(db, at, 10 * MINUTE)).length;
}

/** The warnings that follow from the settings alone, as `{ kind, message }`. */
export const listSetupWarnings = ({ sms }) =>
  warnings({
    local:
      sms.isLocal && 'No SMS gateway is set, so no text is sent. Texts are only shown in Intake.',
    no_pictures:
      !sms.receivesPictures &&
      'Pictures cannot arrive by text, so staff must arrange photos with each seller. The operator can set SMS_MM7 or SMS_PICTURE_NUMBER.',
  });

export async function listGatewayWarnings(context) {
  const offset = await largestOffset(context);
  const observed = warnings({
    clock_offset:
      offset >= NOTABLE_OFFSET &&
      `The gateway's clock is ${inWords(offset)} behind. The times of sellers' texts are corrected for it.`,
    no_sent_reports:
      (await areReportsMissing(context)) &&
      'The gateway phone has taken texts and not reported them sent. Check its signal, its screen for a question, and its sms:sent webhook.',
    pictures_lost:
      (await isPictureMessageUntraced(context)) &&
      'A picture message came with no sender or content. Look for it on the gateway phone, and check its mms:received webhook.',
  });
  return [...listSetupWarnings(context), ...observed];
}

export async function watchGateways(context) {
  if (context.sms.isLocal) return;
  await noteServerIsUp(context);
  await markOverdueReports(context);
}
