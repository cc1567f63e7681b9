// The editor's sections: fields while they can change, and plain facts once they cannot.
import { CONDITION_FIELDS, LISTING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../../constants/theme';
import { FORM_FIELDS, isEditable, storedValue, writeValue } from '../../../utils/listingForm';
import Banner from '../../feedback/Banner';
import FormSection from '../../forms/FormSection';
import FieldRows from './FieldRows';
import Verification, { VerifiedBy } from './Verification';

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

const WIDE_FACTS = ['vin', 'conditionNotes', 'ppsrResult', 'sellerConditionWords'];

/** Stored fields as read-only lines of label and value. Blank ones are left out. */
function FactList({ listing, names }) {
  return (
    <View style={styles.facts}>
      {names
        .filter((name) => storedValue(listing, name) !== null)
        .map((name) => (
          <View key={name} style={[styles.fact, WIDE_FACTS.includes(name) && styles.wide]}>
            <Text style={TEXT.caption}>{FORM_FIELDS[name].label}</Text>
            <Text selectable style={TEXT.value}>
              {writeValue(name, storedValue(listing, name))}
            </Text>
          </View>
        ))}
    </View>
  );
}

/** The form of a draft. The seller and photos go in as children, and `head` above the fields. */
export function DraftSections({ listing, form, isVerified, head, children }) {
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

// The postcode stands with the seller's suburb.
const VEHICLE_FACTS = Object.keys(LISTING_FIELDS).filter((name) => name !== 'postcode');

/** The car's facts once they can no longer change, with the remedy for a wrong one. */
export function FrozenFacts({ listing }) {
  return (
    <FormSection title="Vehicle">
      <FactList listing={listing} names={VEHICLE_FACTS} />
      <VerifiedBy listing={listing} />
      {listing.status === 'open' && (
        <Banner
          rounded
          tone="info"
          icon={Lock}
          message="Dealers are pricing these facts, so they are locked"
          detail="To change one, press Correct or reprice. That relists the car."
        />
      )}
    </FormSection>
  );
}

const SELLER = ['seller.name', 'seller.phone', 'seller.suburb', 'postcode'];

function hintFor(listing, form) {
  if (listing?.publishedAt && !listing.seller) return 'This seller’s details were erased.';
  const hasNewPhone = form.changed.some(({ key }) => key === 'seller.phone');
  return listing?.status === 'open' && hasNewPhone
    ? 'Saving a new phone cancels any waiting choice and texts the offers to that number.'
    : 'Only the winning dealership gets the name and phone.';
}

/** The seller's details, each editable for as long as the rules allow. */
export function SellerSection({ listing, form }) {
  const editable = SELLER.filter((name) => isEditable(listing, name));
  const frozen = SELLER.filter((name) => !editable.includes(name));

  return (
    <FormSection title="Seller" hint={hintFor(listing, form)}>
      {editable.length > 0 && <FieldRows form={form} rows={[editable]} minWidth={180} />}
      {frozen.length > 0 && <FactList listing={listing} names={frozen} />}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  fact: { width: 144, paddingRight: SPACING.sm, gap: 2 },
  wide: { width: 288, maxWidth: '100%' },
});
