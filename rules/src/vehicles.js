// The lists that describe a car, with the other names that people use for their entries.
import { spellingLookup, tidyLine } from './typed.js';

export const BODY_TYPES = [
  'Bus',
  'Cab Chassis',
  'Convertible',
  'Coupe',
  'Hatch',
  'Light Truck',
  'People Mover',
  'Sedan',
  'SUV',
  'Ute',
  'Van',
  'Wagon',
];

export const findBodyType = spellingLookup(BODY_TYPES, {
  'Cab Chassis': ['tray'],
  Convertible: ['cabriolet', 'roadster'],
  Hatch: ['hatchback', 'liftback'],
  'People Mover': ['MPV'],
  Ute: ['utility', 'pickup', 'dual cab'],
  Wagon: ['estate', 'station wagon'],
});

// prettier-ignore
export const MAKES = [
  'Abarth', 'Alfa Romeo', 'Aston Martin', 'Audi', 'Bentley', 'BMW', 'BYD', 'Cadillac', 'Chery',
  'Chevrolet', 'Chrysler', 'Citroen', 'Cupra', 'Daewoo', 'Daihatsu', 'Datsun', 'Deepal', 'Dodge',
  'Ferrari', 'Fiat', 'Ford', 'Foton', 'FPV', 'Geely', 'Genesis', 'GWM', 'Holden', 'Honda', 'HSV',
  'Hyundai', 'Ineos', 'Infiniti', 'Isuzu', 'Iveco', 'JAC', 'Jaecoo', 'Jaguar', 'Jeep', 'KGM', 'Kia',
  'Lamborghini', 'Land Rover', 'LDV', 'Leapmotor', 'Lexus', 'Lotus', 'Mahindra', 'Maserati',
  'Mazda', 'McLaren', 'Mercedes-Benz', 'MG', 'MINI', 'Mitsubishi', 'Nissan', 'Omoda', 'Opel',
  'Peugeot', 'Polestar', 'Porsche', 'Proton', 'RAM', 'Renault', 'Rolls-Royce', 'Saab', 'Skoda',
  'Smart', 'Subaru', 'Suzuki', 'Tesla', 'Toyota', 'Volkswagen', 'Volvo', 'XPeng', 'Zeekr',
];

export const MAKE_ALIASES = {
  'Alfa Romeo': ['Alfa'],
  Chevrolet: ['Chev', 'Chevy'],
  GWM: ['Great Wall', 'Haval'],
  KGM: ['SsangYong'],
  'Land Rover': ['Range Rover'],
  'Mercedes-Benz': ['Mercedes', 'Merc', 'Benz'],
  Volkswagen: ['VW'],
};

export const findMake = spellingLookup(MAKES, MAKE_ALIASES);

/** The listed spelling of a make; an unlisted make stays as typed. */
export const tidyMake = (typed) => findMake(typed) ?? tidyLine(typed);

export const TRANSMISSIONS = ['Automatic', 'Manual'];
export const findTransmission = spellingLookup(TRANSMISSIONS, { Automatic: ['auto', 'CVT'] });

export const FUELS = ['Petrol', 'Diesel', 'Hybrid', 'Plug-in hybrid', 'Electric', 'LPG'];
export const findFuel = spellingLookup(FUELS, {
  Petrol: ['unleaded'],
  'Plug-in hybrid': ['PHEV'],
  Electric: ['EV'],
});

export const SERVICE_HISTORIES = ['Full', 'Partial', 'None'];

// A search shows only what was recorded on its day, so no result says "clear title".
export const PPSR_RESULTS = [
  'Nothing recorded',
  'Finance recorded',
  'Write-off recorded',
  'Finance and write-off recorded',
  'Theft recorded',
];
