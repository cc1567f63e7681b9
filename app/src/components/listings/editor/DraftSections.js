// The form of a listing that is not yet published. The seller and photos go in as children.
import FormSection from '../../forms/FormSection';
import FieldRows from './FieldRows';
import Verification from './Verification';

const REGISTRATION = [['registration', 'state'], ['vin']];
const VEHICLE = [
  ['year', 'make'],
  ['model', 'bodyType'],
  ['odometerKm', 'askingPrice'],
];
const PRICING = [
  ['variant', 'colour'],
  ['transmission', 'fuel'],
  ['keyCount', 'serviceHistory'],
  ['regoExpiry'],
  ['conditionNotes'],
];
const PPSR = [['ppsrResult', 'ppsrDate']];

export default function DraftSections({ listing, form, isVerified, children }) {
  return (
    <>
      <FormSection title="Registration and VIN">
        <FieldRows form={form} rows={REGISTRATION} />
        <Verification listing={listing} state={form.values.state} isVerified={isVerified} />
      </FormSection>
      <FormSection title="Vehicle">
        <FieldRows form={form} rows={VEHICLE} />
      </FormSection>
      {children}
      <FormSection title="More for dealers" hint="Optional, but each helps a dealer to price it.">
        <FieldRows form={form} rows={PRICING} />
        <FieldRows form={form} rows={PPSR} minWidth={220} />
      </FormSection>
    </>
  );
}
