// The order in which facts are read. Each reader leaves fewer unclaimed words for the next.
import { readYesOrNo } from '../answers.js';
import { readCondition } from './condition.js';
import { readFeatures } from './features.js';
import { readBareName, readIntroduction } from './name.js';
import { readOdometerAndPrice } from './odometerAndPrice.js';
import { readLabelledPlates, readPersonalPlate, readStandardPlates } from './plate.js';
import { readState } from './state.js';
import {
  readOtherSuburb,
  readSuburbAfterName,
  readUnaskedNameAndSuburb,
  takeDistrict,
} from './suburb.js';
import { readVehicle } from './vehicle.js';
import { readVin } from './vin.js';

/**
 * @typedef {object} Finding One fact in a text. Each reader gives a list of them.
 * @property {string} name A key of FACT_LABELS.
 * @property {string | number | boolean} value
 * @property {{ from: number, to: number }} span The words that gave it.
 * @property {boolean} [isImplied] It follows from something else, as a make does from its model.
 */

/** A VIN, a plate or a name may spell any word, so these are read before requests and small talk. */
export const readLabelledFacts = (message, setting) => [
  ...readVin(message, setting),
  ...readLabelledPlates(message, setting),
  ...readIntroduction(message, setting),
];

/** Gives all the `findings`, with those made `earlier`, and any `answer` of yes or no. */
export function readOtherFacts(message, setting, earlier) {
  const { asksFor, expects, facts, isAsking } = setting;
  const findings = [...earlier];
  const findingOf = (name) => findings.find((each) => each.name === name);
  const has = (name) => Boolean(findingOf(name));
  const read = (reader, more) => findings.push(...reader(message, setting, more));

  read(readVehicle);
  read(readStandardPlates);
  if (!has('suburb') && !expects('suburb')) read(readOtherSuburb, has('name'));
  read(readState);
  if (!has('registration')) read(readPersonalPlate);
  read(readOdometerAndPrice);
  const condition = readCondition(message, setting);
  findings.push(...condition.findings);
  const answer = readYesOrNo(message, setting);

  if (!has('name')) read(readBareName, has('suburb'));
  if (!has('name') && !has('suburb') && !facts.name && isAsking && findings.length)
    read(readUnaskedNameAndSuburb);
  if (!has('suburb')) read(readOtherSuburb, has('name'));
  if (has('name') && !has('suburb') && asksFor('suburb') && !facts.suburb)
    read(readSuburbAfterName, findingOf('name'));
  if (has('suburb') || asksFor('suburb')) takeDistrict(message);
  read(readFeatures);
  return { findings, answer: condition.isClear ? 'no' : answer };
}
