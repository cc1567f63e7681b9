// A dealership's details, read the same way by the forms, the server and an imported spreadsheet.
import { DISPLAY_NAME_FIELD, EMAIL_FIELD } from './accounts.js';
import { checkedField, textField } from './fields.js';
import { PROFILE_FIELDS } from './routing.js';
import { spellingKey, tidyLine } from './typed.js';

/** What two spellings of one licence share. */
export const licenceKeyOf = spellingKey;

const DIALLABLE = /^(?:(?:\+610?|0)[23478]\d{8}|1[38]00\d{6}|13\d{4})$/;

/** A spreadsheet takes a phone number for a number, and drops its leading 0 or +. */
const PHONE_FIELD = {
  label: 'Phone',
  read(typed) {
    const text = tidyLine(typed).replace(/\p{Pd}/gu, '-');
    const value = [text, `0${text}`, `+${text}`].find((phone) =>
      DIALLABLE.test(phone.replace(/[ ().-]/g, '')),
    );
    return value && value.length <= 24
      ? { value }
      : { error: 'Enter one phone number with its area code, such as 03 5550 1234' };
  },
};

/** A stored phone as it can be dialled, or nothing for one such as "call reception". */
export const diallablePhoneOf = (stored) => PHONE_FIELD.read(stored ?? '').value;

export const DEALERSHIP_FIELDS = {
  name: { ...textField('Dealership name'), required: true },
  licenceNumber: {
    ...checkedField(
      textField('Licence number', { maxLength: 40 }),
      (licence) => !licenceKeyOf(licence) && 'A licence number needs letters or digits',
    ),
    required: true,
  },
  phone: PHONE_FIELD,
};

export const NEW_DEALERSHIP_FIELDS = {
  ...DEALERSHIP_FIELDS,
  ownerName: DISPLAY_NAME_FIELD,
  ownerEmail: EMAIL_FIELD,
  ...PROFILE_FIELDS,
};

const LICENCE_HEADINGS = ['licence', 'license', 'dealer licence', 'dealer license', 'LMCT'].flatMap(
  (heading) => [heading, `${heading} number`, `${heading} no`],
);

/** The columns of an import, each with the headings that it is known by, the usual one first. */
export const IMPORT_COLUMNS = {
  name: { headings: ['name', 'dealership', 'dealership name', 'business name', 'trading name'] },
  licenceNumber: { headings: LICENCE_HEADINGS },
  phone: { headings: ['phone', 'phone number', 'phone no', 'telephone'], isOptional: true },
  ownerName: { headings: ['owner name', "owner's name", 'owner'], isOptional: true },
  ownerEmail: { headings: ['owner email', "owner's email", 'email', 'email address'] },
  states: { headings: ['states', 'state'] },
  bodyTypes: { headings: ['body types', 'body type'] },
  makes: { headings: ['makes', 'make'], isOptional: true },
};

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
