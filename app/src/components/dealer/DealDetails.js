// After the win: the seller, what was recorded of the purchase, and the paperwork and help.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaperwork } from '../../hooks/usePaperwork';
import { useSession } from '../../hooks/useSession';
import Button from '../controls/Button';
import Row from '../layout/Row';
import FactRow from './FactRow';
import { purchaseRecordOf } from './purchaseRecord';
import SellerActions from './SellerActions';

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
