// The states and territories, each with its time zone and official rego check.
import { spellingLookup } from './typed.js';

export const STATES = {
  NSW: {
    name: 'New South Wales',
    timeZone: 'Australia/Sydney',
    regoCheckUrl: 'https://www.service.nsw.gov.au/transaction/check-vehicle-registration',
  },
  VIC: {
    name: 'Victoria',
    timeZone: 'Australia/Melbourne',
    regoCheckUrl:
      'https://service.vic.gov.au/find-services/transport-and-driving/registration/check-registration/vehicle',
  },
  QLD: {
    name: 'Queensland',
    timeZone: 'Australia/Brisbane',
    regoCheckUrl: 'https://www.service.transport.qld.gov.au/checkrego/public/Welcome.xhtml',
  },
  WA: {
    name: 'Western Australia',
    timeZone: 'Australia/Perth',
    regoCheckUrl: 'https://online.transport.wa.gov.au/webExternal/registration/',
  },
  SA: {
    name: 'South Australia',
    timeZone: 'Australia/Adelaide',
    regoCheckUrl: 'https://account.ezyreg.sa.gov.au/account/check-registration.htm',
  },
  TAS: {
    name: 'Tasmania',
    timeZone: 'Australia/Hobart',
    regoCheckUrl: 'https://www.transport.tas.gov.au/rego-status/search',
  },
  ACT: {
    name: 'Australian Capital Territory',
    timeZone: 'Australia/Sydney',
    regoCheckUrl: 'https://rego.act.gov.au/regosoawicket/public/reg/FindRegistrationPage',
  },
  NT: {
    name: 'Northern Territory',
    timeZone: 'Australia/Darwin',
    regoCheckUrl: 'https://nt.gov.au/driving/rego/existing-nt-registration/rego-check',
  },
};

export const STATE_CODES = Object.keys(STATES);

export const PPSR_URL = 'https://www.ppsr.gov.au';

/** The code for a typed code or name, or undefined. */
export const findState = spellingLookup(
  STATE_CODES,
  Object.fromEntries(STATE_CODES.map((code) => [code, [STATES[code].name]])),
);
