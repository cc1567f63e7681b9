// Lays the editor's fields out in rows, each given as a list of their keys.
import { View } from 'react-native';
import { FORM_FIELDS } from '../../../utils/listingForm';
import GroupedNumberField from '../../forms/GroupedNumberField';
import SelectField from '../../forms/SelectField';
import TextField from '../../forms/TextField';
import Row from '../../layout/Row';
import Suggestions from './Suggestions';

const NAME = { autoCapitalize: 'words', autoCorrect: false };
const NOT_STATED = { placeholder: 'Not stated' };
const DAY = { placeholder: 'DD/MM/YYYY', keyboardType: 'numbers-and-punctuation' };

const INPUTS = {
  registration: { kind: 'code' },
  vin: { kind: 'code', placeholder: '17 letters and digits' },
  year: { kind: 'number' },
  make: NAME,
  model: NAME,
  variant: NAME,
  odometerKm: { placeholder: 'km' },
  askingPrice: { placeholder: '$' },
  keyCount: { kind: 'number' },
  regoExpiry: DAY,
  ppsrDate: DAY,
  conditionNotes: { multiline: true, hint: 'Dealers read these, so leave out who the seller is.' },
  sellerConditionWords: { multiline: true },
  'seller.name': NAME,
  'seller.phone': { kind: 'phone' },
  'seller.suburb': NAME,
  financeOwing: NOT_STATED,
  writtenOff: NOT_STATED,
  postcode: { kind: 'number' },
};

const GROUPED = ['odometerKm', 'askingPrice'];

/** One field of the editor, with the keypad and example that suit it. */
function ListingField({ form, name }) {
  const { onBlur, ...field } = form.field(name);
  const { options } = FORM_FIELDS[name];
  if (options) return <SelectField {...field} options={options} {...INPUTS[name]} />;

  const Input = GROUPED.includes(name) ? GroupedNumberField : TextField;
  return <Input autoComplete="off" {...INPUTS[name]} {...field} onBlur={onBlur} />;
}

export default function FieldRows({ form, rows, minWidth = 130 }) {
  return rows.map((names) => (
    <View key={names[0]}>
      <Row minWidth={minWidth}>
        {names.map((name) => (
          <ListingField key={name} form={form} name={name} />
        ))}
      </Row>
      {names.map((name) => (
        <Suggestions key={name} form={form} name={name} />
      ))}
    </View>
  ));
}
