// The demo's sample cars and their pictures.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { BODIES } from '../src/drawings/bodies.js';
import { drawCar, PAINTS, VIEWS } from '../src/drawings/drawCar.js';
import { SAMPLE_CARS } from '../src/demo/sampleCars.js';

const CAR = { bodyType: 'Sedan', colour: 'Red', registration: '1AB2CD', odometerKm: 58400 };
const draw = (changes) => drawCar({ ...CAR, ...changes });

test('every body type is a 1200 by 900 JPEG in every view', async () => {
  for (const [scene, bodyType] of Object.keys(BODIES).entries()) {
    for (const view of VIEWS) {
      const { format, width, height } = await sharp(
        await draw({ bodyType, view, scene }),
      ).metadata();
      assert.deepEqual([format, width, height], ['jpeg', 1200, 900], `${bodyType} ${view}`);
    }
  }
});

test('the door has the colour of the paint', async () => {
  for (const [colour, strongest] of Object.entries({ Red: 0, Green: 1, Blue: 2 })) {
    const door = { left: 500, top: 520, width: 1, height: 1 };
    const pixel = await sharp(await draw({ colour }))
      .extract(door)
      .raw()
      .toBuffer();
    assert.equal(pixel.indexOf(Math.max(...pixel)), strongest, colour);
  }
});

test('a picture repeats exactly, and changes with the detail that it shows', async () => {
  for (const [view, change] of [
    ['side', { bodyType: 'Ute' }],
    ['side', { scene: -1 }],
    ['front', { registration: '1AB2CE' }],
    ['rear', { registration: '1AB2CE' }],
    ['dashboard', { odometerKm: 58401 }],
  ]) {
    const original = await draw({ view });
    assert.ok(original.equals(await draw({ view })), view);
    assert.ok(!original.equals(await draw({ view, ...change })), view);
  }
});

test('an unknown colour is refused by name', async () => {
  await assert.rejects(draw({ colour: 'Tartan' }), /colour "Tartan"/);
});

test('sample cars are complete and can be drawn, and share no plate or VIN', () => {
  for (const car of SAMPLE_CARS) {
    assert.ok(Object.values(car).every(Boolean), car.registration);
    assert.ok(BODIES[car.bodyType] && PAINTS[car.colour], car.registration);
    assert.match(car.vin, /^[A-HJ-NPR-Z\d]{17}$/);
  }
  for (const field of ['registration', 'vin']) {
    assert.equal(new Set(SAMPLE_CARS.map((car) => car[field])).size, 32);
  }
});
