// One field of the editor, with the keypad and example that suit it.
import { FORM_FIELDS } from '../../../utils/listingForm';
import SelectField from '../../forms/SelectField';
import TextField from '../../forms/TextField';

const NAME = { autoCapitalize: 'words', autoCorrect: false };
const DAY = { placeholder: 'DD/MM/YYYY', keyboardType: 'numbers-and-punctuation' };

const INPUTS = {
  registration: { kind: 'code' },
  vin: { kind: 'code', placeholder: '17 letters and digits' },
  year: { kind: 'number' },
  make: NAME,
  model: NAME,
  variant: NAME,
  odometerKm: { kind: 'number', placeholder: 'km' },
  askingPrice: { kind: 'number', placeholder: '$' },
  keyCount: { kind: 'number' },
  regoExpiry: DAY,
  ppsrDate: DAY,
  conditionNotes: { multiline: true, hint: 'Dealers read these, so leave out who the seller is.' },
  'seller.name': NAME,
  'seller.phone': { kind: 'phone' },
  'seller.suburb': NAME,
  postcode: { kind: 'number' },
};

export default function ListingField({ form, name }) {
  const { onBlur, ...field } = form.field(name);
  const { options } = FORM_FIELDS[name];
  if (options) return <SelectField {...field} options={options} />;

  return <TextField autoComplete="off" {...INPUTS[name]} {...field} onBlur={onBlur} />;
}
