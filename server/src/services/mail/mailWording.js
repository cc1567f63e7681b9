// The words of every mail. None holds a seller's details or a quote.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { ROLE_LABELS } from '@dealer-car-buying/rules/roles';

const MAX_DIGEST_ENTRIES = 30;

const signature = ({ OPERATOR_NAME, OPERATOR_CONTACT }) =>
  [OPERATOR_NAME, OPERATOR_CONTACT].filter(Boolean).join('\n');

const letter = ({ settings }, subject, paragraphs) => ({
  subject,
  body: `${[...paragraphs.filter(Boolean), signature(settings)].join('\n\n')}\n`,
});

const whatItIs = (operator, { dealershipId }) =>
  dealershipId
    ? `${operator} sends licensed dealers cars from private sellers, checked and with photos. You quote in the app, no other dealer sees your price, and the seller picks an offer. If it is yours, you get their name and number.`
    : `${operator} takes in cars from private sellers by text, and puts them to licensed dealers for quotes. Staff check each car and record the seller's choice.`;

function howToGetTheApp({ settings: { IOS_APP_URL, ANDROID_APP_URL }, publicUrl }) {
  const ways = [
    IOS_APP_URL && `iPhone: ${IOS_APP_URL}`,
    ANDROID_APP_URL && `Android: ${ANDROID_APP_URL}`,
    `Any phone or computer: ${publicUrl}/app/ (on a phone, choose Add to Home Screen in the browser's menu)`,
  ];
  return [
    'Then get the app, and sign in with this email and that password.',
    ...ways.filter(Boolean),
  ].join('\n');
}

export function codeMail(context, purpose, member, link) {
  const operator = context.settings.OPERATOR_NAME;
  if (purpose === 'reset') {
    return letter(context, `Reset your ${operator} password`, [
      `Choose a new password for ${member.email} here:`,
      link,
      'The link works once, for 1 hour. If you did not ask for it, ignore this email and your password stays as it is.',
    ]);
  }
  const team = member.dealershipName ? `${member.dealershipName} on ${operator}` : operator;
  return letter(context, `You are invited to ${operator}`, [
    `You are invited to join ${team} (role: ${ROLE_LABELS[member.role]}).`,
    whatItIs(operator, member),
    'Choose your password here. The link works once, for 7 days:',
    link,
    howToGetTheApp(context),
  ]);
}

export const deletionMail = (context, { displayName, dealershipName }) =>
  letter(context, 'A member asks for their account to be deleted', [
    `${displayName} (${dealershipName ?? 'staff'}) has asked for their account to be deleted. Answer it on the Staff tab:`,
    `${context.publicUrl}/app/`,
  ]);

/** One mail for one or more notifications. The subject counts several by their `noun`. */
export function notificationMail(context, member, notifications, noun) {
  const listingsUrl = `${context.publicUrl}/app/${member.dealershipId ? 'listings' : 'staff/listing'}`;
  const entries = notifications
    .slice(-MAX_DIGEST_ENTRIES)
    .map(({ title, body, listingId }) => `${title}\n${body}\n${listingsUrl}/${listingId}`);
  const leftOut = notifications.length - entries.length;
  const subject =
    notifications.length === 1 ? notifications[0].title : formatCount(notifications.length, noun);
  return letter(context, subject, [
    ...entries,
    leftOut && `And ${leftOut} more in the app: ${context.publicUrl}/app/`,
    'You get this email when the app is not open. To stop it, turn off notifications in Settings.',
  ]);
}
