// A listing's fields, read the same way by the editor and by the server.
import { findContactDetail, findSellerName } from './contactDetails.js';
import {
  POSTCODE_FIELD,
  checkedField,
  choiceField,
  dayField,
  dollarsField,
  flagField,
  numberField,
  textField,
} from './fields.js';
import { EARLIEST_YEAR, KEY_COUNT, MAX_NOTE_LENGTH, ODOMETER_KM } from './limits.js';
import { dayOf } from './months.js';
import { STATE_CODES, findState } from './states.js';
import { parseKilometres, parseWholeNumber, tidyCode, tidyLine } from './typed.js';
import {
  BODY_TYPES,
  FUELS,
  PPSR_RESULTS,
  SERVICE_HISTORIES,
  TRANSMISSIONS,
  findBodyType,
  findFuel,
  findTransmission,
  tidyMake,
} from './vehicles.js';

const tidyParagraphs = (typed) => String(typed).split('\n').map(tidyLine).join('\n').trim();

const sealMessage = (label, { kind, words }) =>
  `${label} cannot hold ${kind}, since dealers see it: “${words}”`;

function findContactProblem(label, text) {
  const detail = findContactDetail(text);
  return detail && sealMessage(label, detail);
}

/** Free text that every routed dealer sees, so it must not lead them to the seller. */
const sealedText = (label, options) => ({
  ...checkedField(textField(label, options), (text) => findContactProblem(label, text)),
  isSealed: true,
});

const sealedNotes = (label) => ({
  ...sealedText(label, { maxLength: MAX_NOTE_LENGTH, tidy: tidyParagraphs }),
  isProse: true,
});

const codeField = (label, findProblem) =>
  checkedField(textField(label, { tidy: tidyCode }), findProblem);

function findVinProblem(vin) {
  if (/[IOQ]/.test(vin)) return 'A VIN never has the letters I, O or Q';
  if (/[^A-Z\d]/.test(vin)) return 'A VIN has only letters and digits';
  return vin.length !== 17 && `A VIN has 17 characters; this has ${vin.length}`;
}

const yearField = {
  label: 'Year',
  read(typed, now) {
    const range = { min: EARLIEST_YEAR, max: Number(dayOf(now).slice(0, 4)) + 1 };
    return numberField('Year', range, { parse: parseWholeNumber, format: String }).read(typed);
  },
};

/** The facts that Publish needs. */
export const VEHICLE_FIELDS = {
  registration: codeField(
    'Registration',
    (plate) => !/^[A-Z\d]{1,9}$/.test(plate) && 'A registration has 1 to 9 letters and digits',
  ),
  state: choiceField('State', STATE_CODES, findState),
  vin: codeField('VIN', findVinProblem),
  year: yearField,
  make: sealedText('Make', { tidy: tidyMake }),
  model: sealedText('Model'),
  bodyType: choiceField('Body type', BODY_TYPES, findBodyType),
  odometerKm: numberField('Odometer', ODOMETER_KM, { parse: parseKilometres }),
  askingPrice: dollarsField('Asking price'),
};

/** Optional facts that help a dealer to price the car. */
export const PRICING_FIELDS = {
  variant: sealedText('Variant'),
  transmission: choiceField('Transmission', TRANSMISSIONS, findTransmission),
  fuel: choiceField('Fuel', FUELS, findFuel),
  colour: sealedText('Colour'),
  keyCount: numberField('Keys', KEY_COUNT, { parse: parseWholeNumber }),
  serviceHistory: choiceField('Service history', SERVICE_HISTORIES),
  regoExpiry: dayField('Rego expiry'),
  conditionNotes: sealedNotes('Condition notes'),
  ppsrResult: choiceField('PPSR result', PPSR_RESULTS),
  ppsrDate: checkedField(
    dayField('PPSR search date'),
    (day, now) => day > dayOf(now) && 'The PPSR search date is in the future',
  ),
};

/** What the seller said of the car. Nobody has checked it, so it is always labelled as theirs. */
export const CONDITION_FIELDS = {
  financeOwing: flagField('Seller says: finance owing'),
  writtenOff: flagField('Seller says: ever written off'),
  sellerConditionWords: sealedNotes("In the seller's words"),
};

export const LISTING_FIELDS = {
  ...VEHICLE_FIELDS,
  ...PRICING_FIELDS,
  ...CONDITION_FIELDS,
  // Where the car is kept. The server fills it in when the seller's suburb names one place.
  postcode: POSTCODE_FIELD,
};

/** The server goes on to check that the phone is an Australian mobile. */
export const SELLER_FIELDS = {
  name: textField('Seller name'),
  phone: textField('Seller phone'),
  suburb: sealedText('Suburb'),
};

/** Why staff withdrew a quote or a listing, or why a deal fell through. */
export const REASON_FIELD = { ...textField('Reason', { maxLength: 300 }), required: true };

/** A note on a listing that only staff see. */
export const STAFF_NOTE_FIELD = {
  ...textField('Note', { maxLength: MAX_NOTE_LENGTH, tidy: tidyParagraphs }),
  required: true,
};

/** A message, by field, for each of a listing's clean values that would lead dealers to its seller. */
export function findSellerLeaks(values, sellerName) {
  const leaks = {};
  for (const [name, { label, isSealed, isProse = false }] of Object.entries(LISTING_FIELDS)) {
    const text = values[name];
    if (!isSealed || !text) continue;
    // A colour or a make may well share one word with the seller's name.
    const words = findSellerName(text, sellerName, { alone: isProse });
    const message = words
      ? sealMessage(label, { kind: 'the seller’s name', words })
      : findContactProblem(label, text);
    if (message) leaks[name] = message;
  }
  return leaks;
}
