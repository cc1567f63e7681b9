// A dealership's name, licence number and phone.
import TextField from '../forms/TextField';
import Row from '../layout/Row';

export default function DetailFields({ form }) {
  return (
    <>
      <TextField label="Dealership name" autoCapitalize="words" {...form.field('name')} />
      <Row minWidth={220}>
        <TextField label="Licence number" kind="code" {...form.field('licenceNumber')} />
        <TextField
          label="Phone (optional)"
          kind="phone"
          hint="Texted to a seller who accepts their offer"
          {...form.field('phone')}
        />
      </Row>
    </>
  );
}
