// Tells which car a text is about, and keeps the facts of two cars apart.
import { VEHICLE_FACTS } from '../carFacts.js';
import { bodyTypesOf } from '../models.js';
import { spellingKey } from '../typed.js';

const ABOUT_THE_SELLER = ['name', 'suburb'];
const MOST_WORDS_SEARCHED = 80;

/** Claims the plates of the thread's other cars, and their models after "the" or "my". Gives the id of the one that is named. */
export function readKnownCar(message, { cars, facts, asksFor, isAsking }) {
  const ids = new Set();
  const isCurrent = (car) => isAsking && car.registration === facts.registration;
  const names = cars.flatMap((car) => [
    { car, key: spellingKey(car.registration ?? ''), isPlate: true },
    ...[car.model, car.model?.split(' ')[0], car.make, `${car.make}${car.model}`].map((name) => ({
      car,
      key: spellingKey(name ?? ''),
    })),
  ]);
  for (const at of cars.length ? message.positions(MOST_WORDS_SEARCHED) : []) {
    const isDefinite =
      /^(?:the|my|our|withdraw)$/.test(message.plainAt(at - 1)) ||
      (!isAsking && message.words.length < 3);
    for (const span of message.spansFrom(at, 3)) {
      const typed = message.plainOf(span, '');
      const named = names.filter(
        ({ key, isPlate }) =>
          key === typed && (isPlate || (isDefinite && !asksFor('model') && !/^\d/.test(key))),
      );
      if (!named.length) continue;
      if (new Set(named.map(({ car }) => car)).size === 1) ids.add(named[0].car.id);
      if (!named.some(({ car }) => isCurrent(car))) message.claim(span, 'plate');
      break;
    }
  }
  return ids.size === 1 ? [...ids][0] : null;
}

const startOf = ({ span, label }) => (label ?? span).from;

/** The word at which a second car begins, or undefined if the text is about one. */
function secondCarAt(message, findings, anotherCarAt) {
  const ofCars = findings.filter(({ name }) => !ABOUT_THE_SELLER.includes(name));
  const followsFacts = ofCars.some((each) => startOf(each) < anotherCarAt);
  // "To sell too" comes after the car that it speaks of.
  const isAfterItsCar =
    message.plainAt(anotherCarAt + 1) === 'sell' && message.plainAt(anotherCarAt) === 'to';
  if (followsFacts && !isAfterItsCar) return anotherCarAt;
  const [second] = ['registration', 'model']
    .map((name) => ofCars.filter((each) => each.name === name))
    .map(([first, ...rest]) => ({ first, next: rest.find(({ value }) => value !== first.value) }))
    .filter(({ first, next }) => next && !isTakenBack(message, first, next))
    .sort((one, other) => startOf(one.next) - startOf(other.next));
  if (!second) return undefined;
  for (let at = startOf(second.next); at >= second.first.span.to; at -= 1) {
    if (/^(?:and|plus|also)$/.test(message.plainAt(at)) || /[\n.;]/.test(message.words[at].gap))
      return at;
  }
  const year = ofCars.find(({ name, span }) => name === 'year' && span.to === startOf(second.next));
  return startOf(year ?? second.next);
}

const isTakenBack = (message, first, next) =>
  message
    .wordsIn({ from: first.span.to, to: next.span.to + 1 })
    .some(({ role, plain }) => role === 'correction' || /^(?:actually|no|wait)$/.test(plain));

/** Maps each fact to one finding. Two values for a fact are left unread, unless the seller took the first back. */
function oneForEachFact(message, findings) {
  const byName = new Map();
  for (const name of new Set(findings.map((each) => each.name))) {
    const all = findings.filter((each) => each.name === name);
    const stated = all.filter(({ isImplied }) => !isImplied);
    const said = stated.length ? stated : all;
    const [first, last] = [said[0], said.at(-1)];
    if (said.every(({ value }) => value === first.value)) byName.set(name, first);
    else if (name === 'variant')
      byName.set(name, { ...first, value: `${first.value} ${last.value}` });
    else if (isTakenBack(message, said.at(-2), last)) byName.set(name, last);
    else if (name === 'bodyType')
      byName.set(name, said.find(({ value }) => value === 'Cab Chassis') ?? first);
    else for (const { span } of said) message.release(span);
  }
  return byName;
}

const LOOSE_BODY_NAMES = { Wagon: 'SUV', Hatch: 'SUV', Van: 'People Mover' };

/**
 * Fills in the body of a model that has only one. People also call an SUV a wagon, which is put right
 * unless they insist on it at the read-back.
 */
function settleBodyType(byName, known, isInsisted = false) {
  const model = byName.get('model');
  const valueOf = (name) => byName.get(name)?.value ?? known[name];
  const bodyTypes = valueOf('model') ? bodyTypesOf(valueOf('make'), valueOf('model')) : [];
  const said = byName.get('bodyType');
  const meant = LOOSE_BODY_NAMES[said?.value];
  if (!isInsisted && bodyTypes.includes(meant) && !bodyTypes.includes(said.value))
    said.value = meant;
  if (model && !said && bodyTypes.length === 1)
    byName.set('bodyType', { ...model, name: 'bodyType', value: bodyTypes[0], isImplied: true });
}

/** A car that is only mentioned in passing does not change the one that we hold. */
function dropPassingMentions(message, byName, { facts, asksFor, mayCorrect }) {
  const differs = (name) =>
    byName.has(name) && facts[name] !== undefined && byName.get(name).value !== facts[name];
  if (mayCorrect || asksFor('model') || differs('registration')) return;
  if (differs('model') && byName.has('year')) return;
  const isOtherCar = differs('make') || differs('model');
  if (!isOtherCar && differs('bodyType')) byName.delete('bodyType');
  if (!isOtherCar) return;
  for (const name of VEHICLE_FACTS.filter((each) => byName.has(each))) {
    message.release(byName.get(name).span);
    byName.delete(name);
  }
}

/** The findings of the first car and of any second one, each as a map by the fact's name. */
export function sortByCar(message, unsorted, setting, { anotherCar, anotherCarAt }) {
  const findings = unsorted.toSorted((one, other) => one.span.from - other.span.from);
  const at = secondCarAt(message, findings, anotherCarAt);
  const isSecond = (each) => startOf(each) >= at && !ABOUT_THE_SELLER.includes(each.name);
  const ofFirst = findings.filter((each) => !isSecond(each));
  const first = oneForEachFact(message, ofFirst);
  const second = at === undefined ? null : oneForEachFact(message, findings.filter(isSecond));
  const isNewCar = anotherCar && !second;
  if (!isNewCar) dropPassingMentions(message, first, setting);
  settleBodyType(first, isNewCar ? {} : setting.facts, setting.question === 'confirm');
  if (second) settleBodyType(second, {});
  const state = second?.get('state');
  if (state && !first.has('state') && /\bboth\b/i.test(message.source)) first.set('state', state);
  return { first, second };
}
