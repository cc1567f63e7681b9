// A listing in staff's list, on a phone.
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { TEXT } from '../../../constants/theme';
import { joinFacts } from '../../../utils/joinFacts';
import DealershipName from '../../display/DealershipName';
import IconRow from '../../display/IconRow';
import Card from '../../layout/Card';
import ListingHeading from '../ListingHeading';
import { QuotingTimeLeft } from '../ListingStatus';
import { askingPriceOf, offersOf, sellerPhoneOf } from './listingLines';

export default function StaffListingCard({ listing, onPress }) {
  const { status, seller, askingPrice, dealershipName, dealershipStatus } = listing;
  const sellerLine = joinFacts(seller?.name, sellerPhoneOf(listing));
  const priceLine = joinFacts(askingPrice && `Asking ${askingPriceOf(listing)}`, offersOf(listing));

  return (
    <Card onPress={onPress}>
      <ListingHeading listing={listing} />
      {sellerLine ? <IconRow icon={User}>{sellerLine}</IconRow> : null}
      {priceLine ? <IconRow icon={Tag}>{priceLine}</IconRow> : null}
      {status === 'open' && (
        <IconRow icon={Clock}>
          <QuotingTimeLeft listing={listing} />
        </IconRow>
      )}
      {dealershipName ? (
        <DealershipName
          name={`${listing.fellThroughAt ? 'Was won' : 'Won'} by ${dealershipName}`}
          status={dealershipStatus}
          textStyle={TEXT.label}
        />
      ) : null}
    </Card>
  );
}
