// The car's facts once they can no longer change, with the remedy for a wrong one.
import { LISTING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import Lock from 'lucide-react-native/icons/lock';
import Banner from '../../feedback/Banner';
import FormSection from '../../forms/FormSection';
import FactList from './FactList';
import { VerifiedBy } from './Verification';

export default function FrozenFacts({ listing }) {
  return (
    <FormSection title="Vehicle">
      <FactList listing={listing} names={Object.keys(LISTING_FIELDS)} />
      <VerifiedBy listing={listing} />
      {listing.status === 'open' && (
        <Banner
          rounded
          tone="info"
          icon={Lock}
          message="Dealers are pricing these facts, so they are locked"
          detail="To correct one, withdraw the listing and relist it."
        />
      )}
    </FormSection>
  );
}
