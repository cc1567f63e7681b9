// What staff are sent about sellers' threads.
import { ENQUIRY_LIFE, STAFF_REASONS } from '@dealer-car-buying/rules/conversation';
import { carTitle } from '@dealer-car-buying/rules/formats';
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { shownStatus } from '@dealer-car-buying/rules/textDelivery';
import { pick } from '../utils/pick.js';
import { presentPage, toIso } from './common.js';

const FLAGS = ['optedOut', 'wantsToWithdraw', 'closed', 'canText', 'practice'];

function queueOf({ queue, waitingSince }, choice, now) {
  if (choice) return { queue: 'choice', waitingSince: toIso(choice.at) };
  const hasLapsed = queue === 'waiting' && now - waitingSince >= ENQUIRY_LIFE;
  return hasLapsed
    ? { queue: null, waitingSince: null }
    : { queue, waitingSince: toIso(waitingSince) };
}

function presentSummary(thread, choices, now) {
  const choice = choices.find(({ phone }) => phone === thread.phone);
  return {
    ...pick(thread, ['phone', 'facts']),
    sellerName: thread.sellerName ?? thread.facts.name ?? thread.earlierName,
    registration: choice?.registration ?? thread.registration ?? thread.facts.registration ?? null,
    ...Object.fromEntries(FLAGS.map((flag) => [flag, Boolean(thread[flag])])),
    ...queueOf(thread, choice, now),
    needsStaff: Boolean(thread.staffReason || choice),
    staffReason: STAFF_REASONS[thread.staffReason] ?? null,
    choice: choice
      ? { ...pick(choice, ['listingId', 'offerNumber', 'text']), at: toIso(choice.at) }
      : null,
    claimedBy: thread.claimedByName && {
      id: thread.claimedById,
      displayName: thread.claimedByName,
    },
    lastMessage: thread.lastDirection && {
      direction: thread.lastDirection,
      body: thread.lastBody,
      at: toIso(thread.lastAt),
    },
  };
}

export const presentThreads = ({ page, counts, choices, now }) => ({
  ...presentPage(page, (thread) => presentSummary(thread, choices, now)),
  counts,
  now: toIso(now),
});

const presentPicture = ({ id, width, height }) => ({
  id,
  width,
  height,
  url: `/staff/pictures/${id}`,
  cardUrl: `/staff/pictures/${id}?size=card`,
});

const presentMessage = (message, pictures) => ({
  ...pick(message, ['id', 'direction', 'body', 'listingId', 'authorName']),
  at: toIso(message.at),
  status: shownStatus(message),
  practice: Boolean(message.practice),
  pictures: pictures.filter(({ messageId }) => messageId === message.id).map(presentPicture),
});

export const presentThread = ({ thread, messages, pictures, listings, choices, photos, now }) => ({
  ...presentSummary(thread, choices, now),
  messages: messages
    .toSorted((a, b) => a.at - b.at || a.position - b.position)
    .map((message) => presentMessage(message, pictures)),
  lastMessageId: messages[0]?.id ?? null,
  listings: listings.map((listing) => ({
    ...pick(listing, ['id', 'registration']),
    status: statusAt(listing, now),
    title: carTitle(listing),
  })),
  currentListingId: listings.find(({ id }) => id === thread.listingId)?.id ?? null,
  pictures: pictures
    .filter(({ enquiry }) => enquiry === thread.enquiry)
    .map((picture) => ({
      ...presentPicture(picture),
      // The listing that has it as a photo.
      listingId: photos.find(({ pictureId }) => pictureId === picture.id)?.listingId ?? null,
    })),
  now: toIso(now),
});

export const presentStatus = (status) => ({
  ...pick(status, ['smsGateway', 'receivesPictures', 'mailConfigured', 'mailFailing']),
  ...pick(status, ['pictureNumber', 'warnings']),
  textsWaitingSince: toIso(status.textsWaitingSince),
});
