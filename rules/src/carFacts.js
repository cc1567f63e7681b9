// The facts that a seller's texts give about a car, and how they are shown to staff.
import { formatDollars, formatKilometres } from './formats.js';

export const FACT_LABELS = {
  registration: 'Registration',
  state: 'State',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  bodyType: 'Body type',
  variant: 'Variant',
  transmission: 'Transmission',
  fuel: 'Fuel',
  colour: 'Colour',
  odometerKm: 'Odometer',
  askingPrice: 'Asking price',
  financeOwing: 'Finance owing',
  writtenOff: 'Ever written off',
  conditionNote: "Condition, in the seller's words",
  vin: 'VIN',
  name: 'Name',
  suburb: 'Suburb',
};

/** The facts that say what a car is. */
// prettier-ignore
export const VEHICLE_FACTS = ['year', 'make', 'model', 'bodyType', 'variant', 'transmission', 'fuel', 'colour'];
export const CONDITION_FLAGS = ['financeOwing', 'writtenOff'];
export const CONDITION_FACTS = [...CONDITION_FLAGS, 'conditionNote'];

const formatFlag = (flag) => (flag ? 'Yes' : 'No');

const FORMATS = {
  odometerKm: formatKilometres,
  askingPrice: formatDollars,
  financeOwing: formatFlag,
  writtenOff: formatFlag,
};

export const formatFact = (name, value) => (FORMATS[name] ?? String)(value);
