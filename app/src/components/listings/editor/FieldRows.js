// Lays the editor's fields out in rows, each given as a list of their keys.
import Row from '../../layout/Row';
import ListingField from './ListingField';

export default function FieldRows({ form, rows, minWidth = 130 }) {
  return rows.map((names) => (
    <Row key={names[0]} minWidth={minWidth}>
      {names.map((name) => (
        <ListingField key={name} form={form} name={name} />
      ))}
    </Row>
  ));
}
