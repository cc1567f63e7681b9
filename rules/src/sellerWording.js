// Everything that sellers are texted, in plain Australian English and GSM-7.
import { carTitle, formatDollars, formatKilometres, formatMoment, formatPhone } from './formats.js';
import { toGsm } from './gsm.js';
import { MAX_NAME_LENGTH, PHOTO_COUNT } from './limits.js';
import { STATES } from './states.js';

export const DEFAULT_OPERATOR_NAME = 'Dealer Car Buying';

const nameOf = (name, fallback) => toGsm(name ?? '').slice(0, MAX_NAME_LENGTH) || fallback;
const operatorOf = (name) => nameOf(name, DEFAULT_OPERATOR_NAME);
const dealerOf = ({ dealershipName }) => nameOf(dealershipName, 'a licensed dealer');

function carOf(listing) {
  if (!listing.make && !listing.model) return `car ${listing.registration ?? ''}`.trim();
  const title = nameOf(carTitle(listing), 'car');
  return listing.registration ? `${title} (${listing.registration})` : title;
}

const closingOf = ({ closesAt, state }) =>
  `${formatMoment(closesAt, STATES[state].timeZone)} ${state} time`;

const FACT_WORDS = {
  registration: (plate) => `rego ${plate}`,
  state: (state) => `registered in ${state}`,
  odometerKm: formatKilometres,
  askingPrice: (amount) => `asking ${formatDollars(amount)}`,
  name: (name) => nameOf(name, 'your name'),
  suburb: (suburb) => nameOf(suburb, 'the suburb'),
};

export const QUESTIONS = {
  registration: "What's the rego (number plate) of the car you want to sell?",
  state: 'Which state is it registered in?',
  odometerKm: 'How many kilometres are on the odometer?',
  askingPrice: "What's your asking price?",
  name: "What's your name?",
  suburb: 'Which suburb is the car in?',
  photos: `Last step: please text us at least ${PHOTO_COUNT.min} photos of the car (front, back and inside).`,
};

export const QUESTIONS_AGAIN = {
  registration: "Sorry, we didn't get that. Please send just the rego, as it is on the plate.",
  state: 'Sorry, which state is it registered in: NSW, VIC, QLD, WA, SA, TAS, ACT or NT?',
  odometerKm: "Sorry, we didn't get that. Please send the odometer reading as one number, in km.",
  askingPrice: "Sorry, we didn't get that. Please send your asking price as one amount in dollars.",
  name: "Sorry, we didn't get that. Please send just your name.",
  suburb: "Sorry, we didn't get that. Please send just the suburb that the car is in.",
  photos: `We need at least ${PHOTO_COUNT.min} photos of the car. Please send them as picture messages.`,
};

/** Answers to a seller's text. */
export const REPLIES = {
  notice: (operator) =>
    `Hi, this is ${operatorOf(operator)}. Your car's details go to licensed dealers. Your name and number go only to the dealer you choose. Reply STOP to opt out.`,
  noted: (facts) =>
    `Noted: ${Object.entries(facts)
      .map(([name, value]) => FACT_WORDS[name](value))
      .join(', ')}.`,
  detailsComplete: () => "Thanks, that's all we need for now. We'll check the rego and text you.",
  help: (operator) =>
    `${operatorOf(operator)} gets dealers' offers for your car. Reply OFFERS to see them, WITHDRAW to stop selling or STOP to end texts. Or text us a question.`,
  stopped: (operator) =>
    `${operatorOf(operator)}: you've opted out and will get no more texts. Reply START to get them again.`,
  started: (operator) =>
    `${operatorOf(operator)}: you'll get our texts again. Reply STOP to opt out.`,
  withdrawing: () => "Got it, you'd like to withdraw. Our team will confirm by text.",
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
    const phone = nameOf(formatPhone(deal.dealershipPhone ?? ''), '');
    return `Confirmed: you accepted ${formatDollars(deal.amount)} for your ${carOf(listing)} from ${dealerOf(deal)} (licence ${licence}${phone && `, phone ${phone}`}). They have your name and number and will call about the handover.`;
  },
  expired: (listing) =>
    `Your ${carOf(listing)} listing has expired with no offer accepted. Text us if you'd like to list it again.`,
  withdrawn: (listing) =>
    `Your ${carOf(listing)} has been withdrawn and is no longer for sale with us.`,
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
  { label: 'Ask for rego', body: QUESTIONS.registration },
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
  { label: 'Looking into it', body: "Thanks, we're looking into it and will text you shortly." },
];
