// The car's facts once they can no longer change, with the remedy for a wrong one.
import { LISTING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import Lock from 'lucide-react-native/icons/lock';
import Banner from '../../feedback/Banner';
import FormSection from '../../forms/FormSection';
import FactList from './FactList';
import { VerifiedBy } from './Verification';

// The postcode stands with the seller's suburb.
const NAMES = Object.keys(LISTING_FIELDS).filter((name) => name !== 'postcode');

export default function FrozenFacts({ listing }) {
  return (
    <FormSection title="Vehicle">
      <FactList listing={listing} names={NAMES} />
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
