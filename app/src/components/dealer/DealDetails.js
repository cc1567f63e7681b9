// After the win: the seller, what was recorded of the purchase, and the paperwork and help.
import { conditionOf } from '@dealer-car-buying/rules/condition';
import {
  carTitle,
  formatDate,
  formatDay,
  formatDollars,
  formatKilometres,
  formatPhone,
} from '@dealer-car-buying/rules/formats';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaperwork } from '../../hooks/usePaperwork';
import { useSession } from '../../hooks/useSession';
import Button from '../controls/Button';
import Row from '../layout/Row';
import { FactRow } from './DetailSection';
import SellerActions from './SellerActions';
import { describeBuild, describePlace } from './wording';

/** What a dealership prints for its files about a car that it has won. */
function purchaseRecordOf(listing, { dealership, operator }) {
  const { deal, seller, registration, state, vin, odometerKm, colour, ppsrDate } = listing;
  const sections = {
    Purchase: [
      ['Stock number', deal.stockNumber],
      ['Accepted quote', formatDollars(deal.amount)],
      ['Price paid', deal.pricePaid && formatDollars(deal.pricePaid)],
      ['Accepted on', formatDate(deal.acceptedAt)],
      ['Completed on', deal.completedAt ? formatDate(deal.completedAt) : 'Not yet completed'],
    ],
    Vehicle: [
      ['Vehicle', carTitle(listing)],
      ['Build', describeBuild(listing)],
      ['Colour', colour],
      ['Registration', `${registration} (${state})`],
      ['VIN', vin],
      ['Odometer', formatKilometres(odometerKm)],
    ],
    'Condition when listed': [
      ...conditionOf(listing).map(({ label, text }) => [label, text]),
      ['PPSR searched on', ppsrDate && formatDay(ppsrDate)],
      ['Notes', listing.conditionNotes],
    ],
    Seller: [
      ['Name', seller?.name],
      ['Phone', seller && formatPhone(seller.phone)],
      ['Suburb', describePlace(listing)],
    ],
    Buyer: [
      ['Dealership', dealership.name],
      ['Dealer licence', dealership.licenceNumber],
    ],
  };

  return {
    title: 'Purchase record',
    subtitle: `${carTitle(listing)}, ${registration}`,
    sections: Object.entries(sections).map(([title, rows]) => ({ title, rows })),
    footer: `Arranged through ${operator.name}. This is a record for your files, not a contract or a tax invoice.`,
  };
}

/** `onSheet(name)` opens one of ListingSheet's forms. */
export default function DealDetails({ listing, offline, onSheet }) {
  const { me } = useSession();
  const { print } = usePaperwork();
  const { pricePaid, stockNumber, completedAt, fellThroughAt, problem } = listing.deal;
  const button = (title, onPress, disabled = offline) => (
    <Button compact variant="secondary" style={styles.snug} {...{ title, onPress, disabled }} />
  );
  const complete = () => onSheet('completeDeal');

  return (
    <>
      <SellerActions listing={listing} offline={offline} onComplete={complete} />
      {!fellThroughAt && (
        <Row minWidth={140} style={styles.buttons}>
          {button('Purchase record', () => print(purchaseRecordOf(listing, me)), false)}
          {(!problem || problem.outcome) &&
            button('Report a problem', () => onSheet('reportProblem'))}
          {completedAt && button('Edit price and stock number', complete)}
        </Row>
      )}
      {Boolean(pricePaid || stockNumber) && (
        <View>
          {pricePaid ? <FactRow label="Price paid" value={formatDollars(pricePaid)} /> : null}
          {stockNumber ? <FactRow label="Stock number" value={stockNumber} /> : null}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  snug: { paddingHorizontal: SPACING.xs },
});
