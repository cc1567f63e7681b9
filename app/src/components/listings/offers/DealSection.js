// The deal that ended a listing: with whom, for how much, and how it went.
import { REQUEST_OUTCOMES } from '@dealer-car-buying/rules/dealerRequests';
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, Text } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import { describeRequest } from '../../../utils/attentionWording';
import { joinFacts } from '../../../utils/joinFacts';
import DealershipName from '../../display/DealershipName';
import IconRow from '../../display/IconRow';
import FormSection from '../../forms/FormSection';
import { DealPill } from '../ListingStatus';

export default function DealSection({ deal, requests }) {
  const { amount, acceptedAt, completedAt, fellThroughAt, fellThroughReason, pricePaid } = deal;
  const endedProblems = requests.filter(({ kind, outcome }) => kind === 'problem' && outcome);

  return (
    <FormSection title="Deal" aside={<DealPill deal={deal} />} style={styles.section}>
      <Text style={TEXT.headline}>{formatDollars(amount)}</Text>
      <DealershipName name={deal.dealershipName} status={deal.dealershipStatus} />
      {deal.dealershipPhone ? <IconRow icon={Phone}>{deal.dealershipPhone}</IconRow> : null}
      <IconRow icon={Handshake}>Accepted {formatMoment(acceptedAt)}</IconRow>
      {completedAt ? (
        <IconRow icon={CircleCheck}>
          {joinFacts(
            `Completed ${formatMoment(completedAt)}`,
            pricePaid && `paid ${formatDollars(pricePaid)}`,
          )}
        </IconRow>
      ) : null}
      {fellThroughAt ? (
        <IconRow icon={Undo2} color={COLORS.danger}>
          Fell through {formatMoment(fellThroughAt)}
          {fellThroughReason && `: ${fellThroughReason}`}
        </IconRow>
      ) : null}
      {endedProblems.map((problem) => (
        <IconRow key={problem.id} icon={MessageSquare}>
          {joinFacts(describeRequest(problem), REQUEST_OUTCOMES[problem.outcome], problem.answer)}
        </IconRow>
      ))}
    </FormSection>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
