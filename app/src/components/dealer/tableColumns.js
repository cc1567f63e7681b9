// The columns of My Quotes and Deal Done on a desk.
import { formatDate, formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { isDealToDo } from '@dealer-car-buying/rules/quotes';
import { Cell } from './CarTable';
import { ConditionFlags } from './Condition';
import { CallButton, CompleteButton } from './SellerActions';
import StatusPill from './StatusPill';
import TimeLeft from './TimeLeft';
import { compareWithAsking, describeRivals } from './wording';

const STATUS = {
  title: 'Status',
  flex: 1.7,
  cell: ({ listing }) => <StatusPill listing={listing} />,
};

export const QUOTE_COLUMNS = [
  { title: 'Condition', flex: 1.7, cell: ({ listing }) => <ConditionFlags listing={listing} /> },
  {
    title: 'Your quote',
    flex: 1.7,
    cell: ({ listing, listing: { myQuote } }) => (
      <Cell
        strong
        value={formatDollars(myQuote.amount)}
        detail={compareWithAsking(myQuote.amount, listing)}
      />
    ),
  },
  {
    title: 'Quoted by',
    flex: 1.7,
    cell: ({ listing: { myQuote } }) => (
      <Cell value={myQuote.memberName} detail={formatMoment(myQuote.updatedAt)} />
    ),
  },
  {
    title: 'Competition',
    flex: 1.4,
    cell: ({ listing }) => (
      <Cell
        value={describeRivals(listing)}
        detail={listing.status === 'open' && <TimeLeft closesAt={listing.closesAt} />}
      />
    ),
  },
  STATUS,
];

export const DEAL_COLUMNS = [
  {
    title: 'Price',
    flex: 1.4,
    cell: ({ listing: { deal } }) => (
      <Cell
        strong
        value={formatDollars(deal.pricePaid ?? deal.amount)}
        detail={`Won ${formatDate(deal.acceptedAt)}`}
      />
    ),
  },
  {
    title: 'Stock',
    flex: 0.9,
    cell: ({ listing }) => <Cell value={listing.deal.stockNumber ?? '–'} />,
  },
  STATUS,
  {
    title: 'Seller',
    flex: 1.5,
    cell: ({ listing }) => <Cell value={listing.seller?.name ?? '–'} />,
  },
  {
    title: 'Phone',
    width: 136,
    cell: ({ listing }) => listing.seller && <CallButton listing={listing} />,
  },
  {
    title: 'Handover',
    width: 150,
    cell: (props) =>
      isDealToDo(props.listing.deal) ? (
        <CompleteButton {...props} />
      ) : (
        <Cell
          value={props.listing.deal.completedAt ? formatDate(props.listing.deal.completedAt) : '–'}
        />
      ),
  },
];
