// What a practice seller is given to play with: a phone, and pictures of a car.
import * as Car from '../../models/Car.js';
import * as Thread from '../../models/Thread.js';
import { samplePhone } from '../../utils/samplePhones.js';

/** The first sample number that has no thread. */
export async function findPracticePhone({ db }) {
  let index = 0;
  while (await Thread.find(db, samplePhone(index))) index += 1;
  return samplePhone(index);
}

/** Drawings of a sample car, with the plate and odometer that the thread has given so far. */
export async function drawPracticePictures({ db }, phone) {
  const { registration = 'SAMPLE', odometerKm = 0 } =
    (await Car.listOfPhone(db, phone)).at(-1)?.facts ?? {};
  const car = { bodyType: 'Sedan', colour: 'Blue', registration, odometerKm };
  // Loaded only now, since the drawing library holds memory that a live server has no use for.
  const { VIEWS, drawCar } = await import('../../drawings/drawCar.js');
  return Promise.all(VIEWS.map((view) => drawCar({ ...car, view })));
}
