// What sellers are texted, in plain Australian English and GSM-7. The questions are in questionWording.js.
import { diallablePhoneOf } from './dealerships.js';
import { carTitle, formatDollars, formatMoment, formatPhone } from './formats.js';
import { PART_LENGTH, toGsm } from './gsm.js';
import { MAX_NAME_LENGTH, PHOTO_COUNT } from './limits.js';
import { STATES } from './states.js';

export const DEFAULT_OPERATOR_NAME = 'Dealer Car Buying';
export const MAX_SELLER_COST_LENGTH = 60;

export const nameOf = (name, fallback) => toGsm(name ?? '').slice(0, MAX_NAME_LENGTH) || fallback;
const operatorOf = (name) => nameOf(name, DEFAULT_OPERATOR_NAME);
const dealerOf = ({ dealershipName }) => nameOf(dealershipName, 'a licensed dealer');

export function carOf(listing) {
  if (!listing.make && !listing.model) return `car ${listing.registration ?? ''}`.trim();
  const title = nameOf(carTitle(listing), 'car');
  return listing.registration ? `${title} (${listing.registration})` : title;
}

const closingOf = ({ closesAt, state }) =>
  `${formatMoment(closesAt, STATES[state].timeZone)} ${state} time`;

const NOTICE_PARTS = 2;

const sentenceOf = (words) => toGsm(words).replace(/[^.!?]$/, '$&.');

/**
 * `operator` is `{ name, contact, cost }`, and only they can say what it costs. A contact too long for
 * two parts is left to HELP.
 */
function noticeOf({ name, contact, cost }) {
  const withPerson = (person) =>
    `Hi, this is ${operatorOf(name)}. No obligation. ${cost ? sentenceOf(cost) : 'Ask us about any fees.'} Your car's details go to licensed dealers, your name and number only to the dealer you choose. ${person} Reply STOP to opt out.`;
  const full = withPerson(personOf(contact));
  return full.length < NOTICE_PARTS * PART_LENGTH ? full : withPerson('For a person, text HELP.');
}

const personOf = (contact) =>
  contact ? `For a person: ${sentenceOf(contact)}` : 'For a person, just ask.';

/** Answers to the questions that sellers often ask. Each takes `{ operator, pictures }`. */
export const ANSWERS = {
  cost: ({ operator: { cost } }) =>
    cost
      ? sentenceOf(cost)
      : "There's no obligation. We've asked our team to text you about any fees.",
  how: () =>
    'We check your car and show it to licensed dealers. We text you their offers, and you choose one or none.',
  legit: ({ operator }) =>
    `These replies are automatic. ${operatorOf(operator.name)} works only with licensed dealers, and you get the licence number of the one you choose. We never ask for bank or card details. ${personOf(operator.contact)}`,
  obligation: () => "There's no obligation. You can turn down every offer.",
  payment: () =>
    'The dealer you choose pays you directly, after seeing the car and before you hand over the keys.',
  worth: () => "Dealers' offers will show what it's worth. For now a rough figure will do.",
  privacy: () =>
    "Dealers see the car's details, photos and suburb. Your name and number go only to the dealer you choose.",
  whereVin: () => "The VIN is on your rego papers, and usually inside the driver's door.",
  photosHow: ({ pictures }) =>
    pictures.way === 'none'
      ? "We can't receive photos by text, so our team will arrange them with you."
      : `Send photos as picture messages to ${picturePlaceOf(pictures)}.`,
};

export const picturePlaceOf = ({ number }) => (number ? formatPhone(number) : 'this number');

/** Answers to a seller's text. */
export const REPLIES = {
  notice: noticeOf,
  help: ({ name, contact }) =>
    `${operatorOf(name)} gets dealers' offers for your car. Reply OFFERS to see them, WITHDRAW to stop selling or STOP to end texts. ${personOf(contact)}`,
  ready: () => "Thanks, that's all we need for now. We'll check the rego and text you.",
  readyButPhotos: () =>
    "Thanks. We'll check the rego, and our team will be in touch to arrange the photos that dealers need.",
  anotherCar: () => "We'll take that as a separate car.",
  thanksForPictures: () => 'Thanks for the photos.',
  badPicture: () => "Sorry, we couldn't open something that you sent.",
  noRush: () => 'No rush.',
  passedOn: () => 'Our team will read that and get back to you.',
  willCall: () => "We've asked someone on our team to call you.",
  secondThoughts: () =>
    "No problem, there's no obligation. Our team will read that and get back to you.",
  handedOver: () => "Sorry, we're not following. Someone on our team will text you.",
  dropped: (car) =>
    `OK, we won't go ahead with your ${carOf(car)}. To sell a car later, text us its rego.`,
  withdrawWhich: (plates) =>
    `Which car would you like to withdraw? Reply with its rego${plates.length ? ` (${plates.join(' or ')})` : ''}.`,
  dealerCalled: () => 'Good to hear, thanks.',
  dealerSilent: () => "Sorry about that. We'll follow it up with the dealer and text you.",
  stopped: (operator) =>
    `${operatorOf(operator)}: you've opted out and will get no more texts. Reply START to get them again.`,
  started: (operator) =>
    `${operatorOf(operator)}: you'll get our texts again. Reply STOP to opt out.`,
  withdrawing: (car) =>
    `Got it, you'd like to withdraw${car ? ` your ${carOf(car)}` : ''}. Our team will confirm by text.`,
  nothingOpen: () => 'You have no car open for offers right now.',
  chosen: (listing, offer) =>
    `Thanks. You chose offer ${offer.offerNumber} for your ${carOf(listing)}: ${formatDollars(offer.amount)} from ${dealerOf(offer)}. It's not final until we confirm by text. If that's wrong, tell us now.`,
  whichCar: (plates) =>
    plates.length > 1
      ? `Which car is that for? Reply with the offer's number and the rego (${plates.slice(0, 4).join(' or ')}) or the amount.`
      : "Which car or listing is that for? Reply with the offer's number and its amount.",
  unavailable: (offerNumber) =>
    `Offer ${offerNumber} isn't available, so nothing has been accepted.`,
  notYetSent: (offerNumber) =>
    `We hadn't sent you offer ${offerNumber} when you wrote, so nothing has been accepted. Please check the offers and reply again.`,
  tooLate: () => "Sorry, offers have closed, so we can't take that choice.",
  // These are the words that make a choice even while a bare number would not.
  unclearChoice: (hasOtherCars) =>
    `Our team will read that. We haven't taken it as accepting an offer. To accept one, reply with the word OFFER${hasOtherCars ? ', its number and its amount' : ' and its number'}.`,
  choiceInDoubt: () => 'Thanks. Our team will read that before confirming your choice.',
};

const NEXT_STEPS =
  'Next, they inspect the car. Get your payment before you hand over the keys, and have any finance paid out from it. Then lodge a notice of disposal with your state.';

/** What a seller is told as their listing moves on. */
export const NEWS = {
  draft: (listing) =>
    `We're checking the details of your ${carOf(listing)}. We'll text you before it goes to dealers.`,
  verified: (listing) =>
    `We've confirmed the details of your ${carOf(listing)}. We'll text you when it goes to dealers.`,
  live: (listing) =>
    `Your ${carOf(listing)} is now live with dealers until ${closingOf(listing)}. We'll text you their offers. Reply WITHDRAW to pull out.`,
  reminder: (listing) =>
    listing.quoteCount
      ? `Reminder: offers for your ${carOf(listing)} close ${closingOf(listing)}. Reply with an offer's number to accept it, or OFFERS to see them.`
      : `Reminder: your ${carOf(listing)} has no offers so far. Dealers have until ${closingOf(listing)}.`,
  accepted: (listing, deal) => {
    const licence = nameOf(deal.dealershipLicenceNumber, 'on request');
    const phone = nameOf(formatPhone(diallablePhoneOf(deal.dealershipPhone) ?? ''), '');
    return `Confirmed: you accepted ${formatDollars(deal.amount)} for your ${carOf(listing)} from ${dealerOf(deal)} (licence ${licence}${phone && `, phone ${phone}`}). They have your name and number and will call about the handover. ${NEXT_STEPS}`;
  },
  expired: (listing) =>
    `Your ${carOf(listing)} listing has expired with no offer accepted. Text us if you'd like to list it again.`,
  withdrawn: (listing) =>
    listing.withdrawnToCorrect
      ? `We've taken your ${carOf(listing)} listing down to correct it. Any offers on it are gone. We'll text you when it's back with dealers for new ones.`
      : `Your ${carOf(listing)} has been withdrawn and is no longer for sale with us.`,
  dealerCall: (listing, deal) =>
    `Has ${dealerOf(deal)} called you about your ${carOf(listing)}? Reply YES or NO.`,
  fellThrough: (listing) =>
    `The sale of your ${carOf(listing)} has been called off. Text us if you'd like to list it again.`,
  choiceWaiting: (listing) =>
    `You chose offer ${listing.choiceOfferNumber} for your ${carOf(listing)} before offers closed. Our team will confirm by text.`,
  offerGone: (listing, offerNumber) =>
    `Offer ${offerNumber} for your ${carOf(listing)} is no longer available.`,
  choiceWithdrawn: (listing, offerNumber) =>
    `Sorry, offer ${offerNumber} for your ${carOf(listing)} was withdrawn before we could confirm it. Nothing has been accepted.`,
  choiceDismissed: (listing) =>
    `We haven't gone ahead with offer ${listing.choiceOfferNumber} for your ${carOf(listing)}. Nothing has been accepted.`,
};

/** The pieces of the offer menu. */
export const MENU = {
  heading: (operator, listing) => `${operatorOf(operator)}: offers for your ${carOf(listing)}`,
  line: (offer) => `${offer.offerNumber}) ${formatDollars(offer.amount)} ${dealerOf(offer)}`,
  highest: ' (highest)',
  noRush: "More offers may come, so you needn't decide yet.",
  more: (count) => `Reply OFFERS to see ${count} more.`,
  footer: (listing, hasOtherCars) => {
    const aim = listing.choiceOfferNumber
      ? `We're confirming your choice of offer ${listing.choiceOfferNumber}. To take another`
      : 'To accept';
    return `${aim}, reply with the offer's number${hasOtherCars ? ' and amount' : ''} by ${closingOf(listing)}. STOP to opt out.`;
  },
  empty: (listing) =>
    `There are no offers standing for your ${carOf(listing)} right now. Dealers have until ${closingOf(listing)}.`,
};

/** What staff can send with one tap. */
export const SAVED_REPLIES = [
  { label: 'Ask for rego', body: "What's the car's rego (number plate) and state?" },
  {
    label: 'Ask for VIN',
    body: "Could you text us the car's VIN? It has 17 characters and is on your rego papers.",
  },
  {
    label: 'Ask for photos',
    body: `Could you send at least ${PHOTO_COUNT.min} photos of the car: front, back and inside?`,
  },
  {
    label: 'Rego not found',
    body: "We couldn't find that rego. Could you check the plate and which state it's registered in?",
  },
  {
    label: 'How it works',
    body: "Licensed dealers make offers on your car and we text them to you. You choose one, or none. There's no haggling.",
  },
  {
    label: 'Confirm choice',
    body: 'Just to be sure: to accept an offer, please reply with the word OFFER and its number.',
  },
  { label: 'Confirm withdrawal', body: 'Just to be sure: do you want us to withdraw your car?' },
  {
    label: 'Looking into it',
    body: "Thanks, we're looking into it and will text you shortly.",
    keepsTasks: true,
  },
];
