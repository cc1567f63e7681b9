// The seller's details, each editable for as long as the rules allow.
import { isEditable } from '../../../utils/listingForm';
import FormSection from '../../forms/FormSection';
import FactList from './FactList';
import FieldRows from './FieldRows';

const NAMES = ['seller.name', 'seller.phone', 'seller.suburb', 'postcode'];

function hintFor(listing, form) {
  if (listing?.publishedAt && !listing.seller) return 'This seller’s details were erased.';
  const hasNewPhone = form.changed.some(({ key }) => key === 'seller.phone');
  return listing?.status === 'open' && hasNewPhone
    ? 'Saving a new phone cancels any waiting choice and texts the offers to that number.'
    : 'Only the winning dealership gets the name and phone.';
}

export default function SellerSection({ listing, form }) {
  const editable = NAMES.filter((name) => isEditable(listing, name));
  const frozen = NAMES.filter((name) => !editable.includes(name));

  return (
    <FormSection title="Seller" hint={hintFor(listing, form)}>
      {editable.length > 0 && <FieldRows form={form} rows={[editable]} minWidth={180} />}
      {frozen.length > 0 && <FactList listing={listing} names={frozen} />}
    </FormSection>
  );
}
