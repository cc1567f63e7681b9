// Edits the member's saved filter. A field left blank limits nothing.
import { readFilter } from '@dealer-car-buying/rules/filter';
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { BODY_TYPES } from '@dealer-car-buying/rules/vehicles';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import Toggle from '../account/Toggle';
import Button from '../controls/Button';
import ChipPicker from '../forms/ChipPicker';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';
import Row from '../layout/Row';

const typed = (number = null) => (number === null ? '' : formatNumber(number));

const valuesOf = (filter = {}) => ({
  yearFrom: String(filter.yearFrom ?? ''),
  kmTo: typed(filter.kmTo),
  priceTo: typed(filter.priceTo),
  bodyTypes: filter.bodyTypes ?? [],
  near: filter.near ?? '',
  withinKm: typed(filter.withinKm),
  limitsAlerts: filter.limitsAlerts ?? false,
});

export default function FilterSheet({ filter, onSave, onClose }) {
  const form = useForm(valuesOf(filter));
  const number = (name, label) => (
    <TextField kind="number" label={label} placeholder="Any" {...form.field(name)} />
  );

  async function save() {
    const send = (values) => onSave(readFilter(values).values);
    if (await form.submit(send, (values) => readFilter(values).errors)) onClose();
  }
  async function clear() {
    if (await form.submit(() => onSave({}))) onClose();
  }

  return (
    <FormSheet
      title="Your filter"
      form={form}
      submitTitle="Save filter"
      onSubmit={save}
      onClose={onClose}
    >
      <Row minWidth={88}>
        {number('yearFrom', 'Year from')}
        {number('kmTo', 'Km up to')}
        {number('priceTo', 'Price up to')}
      </Row>
      <Row>
        <TextField kind="number" label="Your postcode" placeholder="None" {...form.field('near')} />
        {number('withinKm', 'Within km')}
      </Row>
      <ChipPicker
        label="Body types"
        placeholder={form.values.bodyTypes.length ? 'Add…' : 'Any'}
        options={BODY_TYPES}
        {...form.field('bodyTypes')}
      />
      <View style={styles.switchRow}>
        <View style={styles.words}>
          <Text style={TEXT.label}>Alert me only for cars that fit</Text>
          <Text style={TEXT.caption}>The filter is yours alone. The badge counts every car.</Text>
        </View>
        <Toggle label="Alert me only for cars that fit" {...form.field('limitsAlerts')} />
      </View>
      {filter && <Button compact variant="secondary" title="Clear filter" onPress={clear} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  words: { flex: 1, gap: 2 },
});
