// Staff text in as a seller, to try the whole flow.
import * as Car from '../../models/Car.js';
import * as Thread from '../../models/Thread.js';
import { Refusal } from '../../utils/errors.js';
import { samplePhone } from '../../utils/samplePhones.js';
import { receiveText } from './inbox.js';

/** The first sample number that has no thread. */
async function findPracticePhone({ db }) {
  let index = 0;
  while (await Thread.find(db, samplePhone(index))) index += 1;
  return samplePhone(index);
}

/** Drawings of a sample car, with the plate and odometer that the thread has given so far. */
async function drawPracticePictures({ db }, phone) {
  const { registration = 'SAMPLE', odometerKm = 0 } =
    (await Car.listOfPhone(db, phone)).at(-1)?.facts ?? {};
  const car = { bodyType: 'Sedan', colour: 'Blue', registration, odometerKm };
  // Loaded only now, since the drawing library holds memory that a live server has no use for.
  const { VIEWS, drawCar } = await import('../../drawings/drawCar.js');
  return Promise.all(VIEWS.map((view) => drawCar({ ...car, view })));
}

/** Resolves to the seller's phone, which is a new one if `from` is left out. */
export async function sendPracticeText(context, member, { from, body, withPictures }) {
  if (!context.sms.isLocal) {
    throw new Refusal('wrong_status', 'Practice texts work only while no SMS gateway is set');
  }
  const phone = from ?? (await findPracticePhone(context));
  const pictures = withPictures ? await drawPracticePictures(context, phone) : [];
  await receiveText(context, { phone, body, pictures, author: member });
  return phone;
}
