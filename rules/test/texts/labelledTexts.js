// Loads labelled texts, and reads each as it would be read at its point in a conversation.
import { readFileSync } from 'node:fs';
import { readText } from '../../src/texts/readText.js';

export const COROLLA = { registration: 'BZK418', year: 2017, make: 'Toyota', model: 'Corolla' };

/** The menu behind every labelled reply to 'offer'. Offer 2 was raised and offer 3 withdrawn. */
export const MENU = [
  { offerNumber: 1, amounts: [18000], dealershipName: 'Bayside Motors' },
  { offerNumber: 2, amounts: [18600, 19250], dealershipName: 'Westgate Auto Group' },
  { offerNumber: 4, amounts: [17500], dealershipName: "Kev's Cars" },
].map((offer) => ({ ...offer, listingId: 'corolla', car: COROLLA }));

/** What a plain seller has answered, in the order of our questions. */
const ANSWERED = Object.entries({
  registration: { registration: 'ABC123' },
  state: { state: 'VIC' },
  vehicle: { year: 2016, make: 'Volkswagen', model: 'Amarok', bodyType: 'Ute' },
  odometerKm: { odometerKm: 85000 },
  askingPrice: { askingPrice: 18000 },
  condition: { financeOwing: false, writtenOff: false },
  vin: {},
  name: { name: 'Sam' },
  suburb: { suburb: 'Frankston' },
  photos: {},
  confirm: {},
});

export const QUESTIONS = [...ANSWERED.map(([question]) => question), 'whichCar', 'offer', null];

/** The setting in which that seller meets a question. */
export function settingAt(question) {
  const at = ANSWERED.findIndex(([name]) => name === question);
  const answered = at < 0 ? ANSWERED : ANSWERED.slice(0, at);
  const facts = Object.assign({}, ...answered.map(([, values]) => values));
  const cars = facts.registration ? [{ id: 'amarok', ...facts }] : [];
  return { question, facts, cars, lastAnswered: answered.at(-1)?.[0], staffNames: ['Amy'] };
}

export const loadTexts = (name) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const PLAIN_FACTS = ['registration', 'state', 'odometerKm', 'askingPrice', 'name', 'suburb'];

/** The main facts, intent and choice in a text of which nothing is known but the question. */
export function gistOf({ question, text }) {
  const reading = readText(text, { question, offers: question === 'offer' ? MENU : [] });
  const { facts, consent, withdraw, keyword, choice } = reading;
  const intent = (consent !== 'maybe' && consent) || (withdraw && 'withdraw') || keyword;
  const gist = [
    ...PLAIN_FACTS.map((name) => [name, facts[name]]),
    ['intent', intent],
    ['offerNumber', choice?.offerNumber],
  ];
  return Object.fromEntries(gist.filter(([, value]) => value));
}

/** All that is read in a text mid-conversation, without what is empty. */
export function summaryOf({ question, text }) {
  const reading = readText(text, settingAt(question));
  const { facts, how, place, isKnownSuburb, smallTalk, carId, concerns, unread, ...rest } = reading;
  const summary = {
    ...rest,
    corrects: Object.keys(how).filter((name) => how[name] === 'correction'),
    isUnlistedSuburb: facts.suburb && !isKnownSuburb,
    concerns: concerns.map(({ kind }) => kind),
    hasUnread: unread.length > 0,
  };
  const said = Object.entries(summary).filter(([, value]) => value && value.length !== 0);
  return { ...facts, ...Object.fromEntries(said) };
}
