// What sellers and staff do in the simulation. Each resolves to what the promises need to know of it.
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import { staffPath } from '../../listings/support.js';
import { threadPath } from '../support/conversation.js';
import { FIGURES, PHRASINGS, answerReadBack, ownCar, picturesOf } from './sellers.js';

const FOR_STAFF = [
  'My brother reckons the blue folder is with the neighbours until Easter',
  'Can I keep my personalised plates?',
  'Could somebody ring me tomorrow',
  'can you take my name off the listing?',
  'Does the engine just stop',
];

const askedCar = ({ seen }) => seen?.cars.find(({ isCurrent }) => isCurrent);

async function text(seller, body, more) {
  await seller.say(body);
  return { text: body, ...more };
}

async function mention(seller, car, body) {
  // While they are opted out, their words reach only staff.
  car.isMentioned = !seller.hasStopped;
  return text(seller, body, { isAnswer: true });
}

async function answer({ random, seller }) {
  const question = seller.seen?.question ?? 'registration';
  const car = ownCar(seller, askedCar(seller));
  if (!car) return text(seller, 'thanks');
  if (question === 'whichCar') return text(seller, 'second car', { isAnswer: true });
  if (question === 'confirm') return text(seller, answerReadBack(seller, car), { isAnswer: true });
  if (question === 'photos') {
    await seller.show(await picturesOf(car, random.between(1, 3)));
    return { text: '' };
  }
  const body = random.oneOf(PHRASINGS[question](car.truth, seller.name));
  return question === 'registration'
    ? mention(seller, car, body)
    : text(seller, body, { isAnswer: true });
}

/** A wrong figure, which half the time the very next text puts right. */
async function mistype(scene) {
  const { random, seller } = scene;
  const name = seller.seen?.question;
  if (!FIGURES[name]) return answer(scene);
  const car = ownCar(seller, askedCar(seller));
  const slip = car.truth[name] + random.between(1, 9);
  car.slips.push(slip);
  if (random.chance(0.5))
    seller.correction = `${random.oneOf(['sorry,', 'oops I meant'])} ${car.truth[name]}`;
  return text(seller, `${slip}`, { isAnswer: true });
}

function mentionSecondCar(scene) {
  const { random, seller } = scene;
  const [first, second] = seller.cars;
  if (!first.isMentioned || !second || second.isMentioned) return answer(scene);
  const { registration, odometerKm } = second.truth;
  const ways = [
    `I also have another car to sell, rego ${registration}`,
    `rego ${registration}, ${odometerKm}km`,
  ];
  return mention(seller, second, random.oneOf(ways));
}

async function setConsent({ seller, random }) {
  seller.hasStopped = !seller.hasStopped;
  const stops = ['STOP', 'stop pls, ta', 'please stop messaging me'];
  return text(seller, seller.hasStopped ? random.oneOf(stops) : 'START', { remedy: 'consent' });
}

const wait =
  (time) =>
  async ({ market }) => {
    market.clock.advance(time);
    await market.runJobs();
    return { waited: time };
  };

/** Staff are refused some things, such as texting a seller who has opted out. */
const byStaff =
  (action, bodyOf, more) =>
  async ({ market, seller, random }) => {
    if (!seller.seen) return {};
    const body = bodyOf(seller, random);
    const { status } = await market.staff.request('post', threadPath(seller.phone, action), body);
    if (status !== 200 && status !== 409) throw new Error(`${action} got ${status}`);
    return { shownIds: body?.taskIds, ...more };
  };

async function list({ market, seller }) {
  const car = seller.seen?.cars.find(({ stage }) => stage === 'ready');
  if (!car) return {};
  const draft = await seller.act('draft', { carId: car.id });
  if (draft.vin) {
    for (const step of ['verify', 'publish']) await market.staff.post(staffPath(draft, step));
  }
  return { remedy: 'draft', draft };
}

/** Each action, with its weight. */
export const ACTIONS = {
  answer: [44, answer],
  mistype: [14, mistype],
  mentionSecondCar: [5, mentionSecondCar],
  askKnown: [
    3,
    ({ seller, random }) =>
      text(seller, random.oneOf(['do you charge a fee?', 'how does this work?']), {
        isAnswer: true,
      }),
  ],
  sayMore: [6, ({ seller, random }) => text(seller, random.oneOf(FOR_STAFF), { isForStaff: true })],
  dither: [3, ({ seller, random }) => text(seller, random.oneOf(['Erm, one sec', 'thanks']))],
  react: [
    2,
    ({ seller }) =>
      text(
        seller,
        `Aimé “${seller.seen?.messages.findLast(({ direction }) => direction === 'out')?.body ?? 'Hi'}”`,
      ),
  ],
  maybeStop: [1, ({ seller }) => text(seller, 'no more texts tonight', { isForStaff: true })],
  setConsent: [1, setConsent],
  goQuiet: [1, wait(DAY + HOUR)],
  disappear: [0.3, wait(8 * DAY)],

  reply: [
    3,
    byStaff(
      'messages',
      (_seller, random) => ({
        body: random.oneOf(['Amy here, no rush.', 'Does it have two keys?']),
      }),
      { remedy: 'reply' },
    ),
  ],
  // Staff's screen is one step behind.
  resolve: [
    3,
    byStaff('resolve', ({ seenBefore }) => ({
      taskIds: seenBefore?.tasks.map(({ id }) => id) ?? [],
    })),
  ],
  resumeQuestions: [1, byStaff('questions', () => ({ action: 'resume' }))],
  list: [5, list],
};

/** What a seller does at once, before anything else can happen. */
export function reflexOf(seller, random, last) {
  const { correction } = seller;
  seller.correction = null;
  if (correction) return () => text(seller, correction, { isAnswer: true });
  // The carrier delivers the last text again, under a new id.
  if (last.isAnswer && !last.isRepeat && random.chance(0.06))
    return () => text(seller, last.text, { isRepeat: true });
  return seller.hasStopped && random.chance(0.3) ? setConsent : undefined;
}
