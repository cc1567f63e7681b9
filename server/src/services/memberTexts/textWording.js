// The words of every text to a dealer. None holds a seller's details or a quote.
import { carTitle, formatCount } from '@dealer-car-buying/rules/formats';
import { toGsm } from '@dealer-car-buying/rules/gsm';
import { CODE_MINUTES } from '@dealer-car-buying/rules/memberTexts';
import { isNewCar } from '@dealer-car-buying/rules/notifications';

const MOST_NAMED = 3;

const sentence = (words) => toGsm(words).replace(/[^.]$/, '$&.');

const from = ({ settings }, ...parts) =>
  `${toGsm(settings.OPERATOR_NAME)}: ${parts.filter(Boolean).join(' ')}`;

export const codeText = (context, code) =>
  from(
    context,
    `${code} is your code to confirm this mobile in the app. It lasts ${CODE_MINUTES} minutes.`,
    'Not you? Reply STOP.',
  );

export const stoppedText = (context) =>
  from(context, 'You will get no more alerts by text. Reply START to get them again.');

export const resumedText = (context) =>
  from(context, 'Alerts by text can reach you again. Choose them in Settings in the app.');

export function unreadReplyText(context) {
  const contact = context.settings.OPERATOR_CONTACT;
  return from(
    context,
    'Replies to our alerts are not read. Use the app.',
    contact && sentence(`To reach us: ${contact}`),
    'To sell a car of your own, start your text with SELL.',
  );
}

function describeDigest(notifications, noun) {
  const names = notifications
    .slice(-MOST_NAMED)
    .map((each) => (isNewCar(each) ? carTitle(each) : each.title));
  const leftOut = notifications.length - names.length;
  const more = leftOut ? `, and ${leftOut} more` : '';
  return `${formatCount(notifications.length, noun)}. ${names.join(', ')}${more}`;
}

/** One text for one or more notifications. `noun` counts them when there are several. */
export function notificationText(context, notifications, noun) {
  const [{ title, body, listingId }] = notifications;
  const [words, path] =
    notifications.length === 1
      ? [`${title}. ${body}`, `listings/${listingId}`]
      : [describeDigest(notifications, noun), ''];
  return from(
    context,
    sentence(words),
    `${context.publicUrl}/app/${path}`,
    'Reply STOP to opt out.',
  );
}
