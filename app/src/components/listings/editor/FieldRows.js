// Lays the editor's fields out in rows, each given as a list of their keys.
import { View } from 'react-native';
import Row from '../../layout/Row';
import ListingField from './ListingField';
import Suggestions from './Suggestions';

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
