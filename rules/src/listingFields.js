// A listing's fields, read the same way by the editor and by the server.
import { HOUR } from './durations.js';
import {
  checkedField,
  choiceField,
  dayField,
  flagField,
  numberField,
  textField,
} from './fields.js';
import { formatDollars } from './formats.js';
import { AMOUNT, EARLIEST_YEAR, KEY_COUNT, MAX_NOTE_LENGTH, ODOMETER_KM } from './limits.js';
import { STATE_CODES, findState } from './states.js';
import {
  holdsPhoneNumber,
  parseDollars,
  parseKilometres,
  parseWholeNumber,
  tidyCode,
  tidyLine,
} from './typed.js';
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

// Sydney's summer offset, so that a new day or year counts once it has begun in Australia.
const australianDate = (now) => new Date(now + 11 * HOUR);

const tidyParagraphs = (typed) => String(typed).split('\n').map(tidyLine).join('\n').trim();

/** Free text that every routed dealer sees, so it must not lead them to the seller. */
const sealedText = (label, options) =>
  checkedField(
    textField(label, options),
    (value) => holdsPhoneNumber(value) && `${label} cannot hold a phone number: dealers see it`,
  );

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
    const range = { min: EARLIEST_YEAR, max: australianDate(now).getUTCFullYear() + 1 };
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
  askingPrice: numberField('Asking price', AMOUNT, { parse: parseDollars, format: formatDollars }),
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
  conditionNotes: sealedText('Condition notes', {
    maxLength: MAX_NOTE_LENGTH,
    tidy: tidyParagraphs,
  }),
  ppsrResult: choiceField('PPSR result', PPSR_RESULTS),
  ppsrDate: checkedField(
    dayField('PPSR search date'),
    (day, now) =>
      day > australianDate(now).toISOString() && 'The PPSR search date is in the future',
  ),
};

/** What the seller said of the car. Nobody has checked it, so it is always labelled as theirs. */
export const CONDITION_FIELDS = {
  financeOwing: flagField('Seller says: finance owing'),
  writtenOff: flagField('Seller says: ever written off'),
  sellerConditionWords: sealedText("In the seller's words", {
    maxLength: MAX_NOTE_LENGTH,
    tidy: tidyParagraphs,
  }),
};

/** Where the car is kept. The server fills it in when the seller's suburb names one place. */
const postcode = codeField(
  'Postcode',
  (typed) => !/^\d{4}$/.test(typed) && 'A postcode has four digits',
);

export const LISTING_FIELDS = {
  ...VEHICLE_FIELDS,
  ...PRICING_FIELDS,
  ...CONDITION_FIELDS,
  postcode,
};

/** The server goes on to check that the phone is an Australian mobile. */
export const SELLER_FIELDS = {
  name: textField('Seller name'),
  phone: textField('Seller phone'),
  suburb: sealedText('Suburb'),
};

/** Why staff withdrew a quote or a listing, or why a deal fell through. */
export const REASON_FIELD = { ...textField('Reason', { maxLength: 300 }), required: true };
