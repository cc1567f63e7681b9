// The operator's report for a range of days: how far cars got, and cars against dealerships.
import { DAY } from '@dealer-car-buying/rules/durations';
import { dayOf, startOfDay } from '@dealer-car-buying/rules/months';
import { readRange, recentDays, shiftDay } from '@dealer-car-buying/rules/report';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { BODY_TYPES } from '@dealer-car-buying/rules/vehicles';
import * as Dealership from '../../models/Dealership.js';
import * as Report from '../../models/Report.js';
import { refuseFields } from '../../utils/errors.js';
import { inShortSlices } from '../../utils/inSlices.js';

/** The times from `from` to `until`, 24 hours at a time. */
const daysBetween = (from, until) =>
  Array.from({ length: Math.ceil((until - from) / DAY) }, (_, index) => ({
    from: from + index * DAY,
    until: Math.min(from + (index + 1) * DAY, until),
  }));

function medianOf(numbers) {
  const sorted = new Float64Array(numbers).sort();
  const middle = (sorted.length - 1) / 2;
  return sorted.length
    ? Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2)
    : null;
}

/** Adds one part of the range to `totals`, and its published cars to `cells` and `waits`. */
async function addPart(db, times, { totals, cells, waits }) {
  const [texted, drafted, completed, accepted, published, timesToPublish] = await Promise.all([
    Report.countTexted(db, times),
    Report.countDrafted(db, times),
    Report.countCompleted(db, times),
    Report.sumAccepted(db, times),
    Report.sumPublished(db, times),
    Report.listTimesToPublish(db, times),
  ]);
  totals.texted += texted;
  totals.drafted += drafted;
  totals.completed += completed;
  totals.accepted += accepted.count;
  totals.acceptedValue += accepted.value;
  for (const { state, bodyType, count, quoted, quotes } of published) {
    cells[state][bodyType].cars += count;
    cells[state][bodyType].quoted += quoted;
    totals.quotes += quotes;
  }
  for (const ms of timesToPublish) waits.push(Math.max(0, ms));
}

const tableOf = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

/** Cars against active dealerships. One that buys several kinds counts once in a row that sums them. */
function compareSupply(cells, profiles) {
  for (const { states, bodyTypes } of profiles) {
    for (const state of states)
      for (const bodyType of bodyTypes) cells[state][bodyType].dealerships += 1;
  }
  const byStateAndBodyType = Object.values(cells).flatMap(Object.values);
  const summedBy = (name, listName, values) =>
    values.map((value) => {
      const rows = byStateAndBodyType.filter((row) => row[name] === value);
      const dealerships = profiles.filter((profile) => profile[listName].includes(value)).length;
      return {
        [name]: value,
        cars: sumOf(rows, 'cars'),
        quoted: sumOf(rows, 'quoted'),
        dealerships,
      };
    });
  return {
    byState: summedBy('state', 'states', STATE_CODES),
    byBodyType: summedBy('bodyType', 'bodyTypes', BODY_TYPES),
    byStateAndBodyType,
  };
}

/** Both days are included. Left out, they are the 30 that end today. */
export async function buildReport({ db, clock }, typed) {
  const lastDay = readRange({ to: typed.to || undefined }).values.to ?? dayOf(clock.now());
  const { values: days, errors } = readRange({
    from: typed.from || recentDays(lastDay).from,
    to: typed.to || lastDay,
  });
  refuseFields(errors);

  const emptyCell = (state, bodyType) => ({ state, bodyType, cars: 0, quoted: 0, dealerships: 0 });
  const cells = tableOf(STATE_CODES, (state) =>
    tableOf(BODY_TYPES, (bodyType) => emptyCell(state, bodyType)),
  );
  const totals = { texted: 0, drafted: 0, accepted: 0, completed: 0, acceptedValue: 0, quotes: 0 };
  const waits = [];
  // The range is read without its empty ends, a few days at a time, with other requests between.
  const parts = daysBetween(
    Math.max(startOfDay(days.from), await Report.findFirstTime(db)),
    Math.min(startOfDay(shiftDay(days.to, 1)), clock.now() + DAY),
  );
  await inShortSlices(parts, (some) =>
    addPart(db, { from: some[0].from, until: some.at(-1).until }, { totals, cells, waits }),
  );

  const supply = compareSupply(cells, await Dealership.listActiveProfiles(db));
  const published = sumOf(supply.byState, 'cars');
  return {
    ...days,
    ...totals,
    published,
    quoted: sumOf(supply.byState, 'quoted'),
    medianMsToPublish: medianOf(waits),
    quotesPerCar: published ? Math.round((100 * totals.quotes) / published) / 100 : null,
    ...supply,
  };
}
