// The form of a listing that is not yet published. The seller and photos go in as children,
// and `head` goes above the fields.
import { CONDITION_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { useState } from 'react';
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
const CONDITION = [['financeOwing', 'writtenOff'], ['sellerConditionWords']];

export default function DraftSections({ listing, form, isVerified, head, children }) {
  // What the seller texted comes first, so that staff have seen it before dealers do. The section
  // keeps its place from then on, even if it is emptied.
  const [conditionLeads] = useState(() =>
    Object.keys(CONDITION_FIELDS).some((name) => listing?.[name]),
  );
  const condition = (
    <FormSection
      title="What the seller says"
      hint="Unchecked. Dealers see this, labelled as the seller’s, once you publish."
    >
      <FieldRows form={form} rows={CONDITION} minWidth={150} />
    </FormSection>
  );

  return (
    <>
      {conditionLeads && condition}
      {head}
      <FormSection title="Registration and VIN">
        <FieldRows form={form} rows={REGISTRATION} />
        <Verification listing={listing} state={form.values.state} isVerified={isVerified} />
      </FormSection>
      <FormSection title="Vehicle">
        <FieldRows form={form} rows={VEHICLE} />
      </FormSection>
      {children}
      {!conditionLeads && condition}
      <FormSection title="More for dealers" hint="Optional, but each helps a dealer to price it.">
        <FieldRows form={form} rows={PRICING} />
        <FieldRows form={form} rows={PPSR} minWidth={220} />
      </FormSection>
    </>
  );
}
