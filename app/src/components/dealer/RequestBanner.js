// A reported problem or a request to withdraw a quote, and how the operator ended it.
import { PROBLEM_REASONS, REQUEST_OUTCOMES } from '@dealer-car-buying/rules/dealerRequests';
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { joinFacts } from '../../utils/joinFacts';
import Banner from '../feedback/Banner';

const WORDING = {
  problem: ({ reason }) => ({
    asked: `Problem reported: ${PROBLEM_REASONS[reason]}`,
    waiting: 'The operator is looking into it.',
  }),
  withdrawal: ({ amount }) => ({
    asked: `Asked to withdraw ${formatDollars(amount)}`,
    waiting: 'The quote stands until the operator withdraws it.',
  }),
};

export default function RequestBanner({ request }) {
  const { kind, note, memberName, at, outcome, answer } = request;
  const { asked, waiting } = WORDING[kind](request);
  const ending = outcome ? [REQUEST_OUTCOMES[outcome], answer].filter(Boolean).join(': ') : waiting;
  const lines = [asked, note && `“${note}”`, joinFacts(memberName, formatMoment(at))];

  return (
    <Banner
      rounded
      tone={outcome ? 'info' : 'warning'}
      message={ending}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}
