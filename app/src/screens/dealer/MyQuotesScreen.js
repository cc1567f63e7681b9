// Cars that the dealership has quoted on and not won, the latest quote first.
import { STANDING_LABELS } from '@dealer-car-buying/rules/quotes';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState } from 'react';
import CarListScreen from '../../components/dealer/CarListScreen';
import ListTools from '../../components/dealer/ListTools';
import QuoteCard from '../../components/dealer/QuoteCard';
import QuoteTotals from '../../components/dealer/QuoteTotals';
import EmptyState from '../../components/feedback/EmptyState';
import { ALL_QUOTED } from '../../constants/dealerTabs';
import { useListingView } from '../../hooks/dealer/useListingView';

const STATUSES = [
  { value: undefined, label: 'All' },
  ...Object.entries(STANDING_LABELS).map(([value, label]) => ({ value, label })),
];

export default function MyQuotesScreen({ navigation }) {
  const [status, setStatus] = useState();
  const filter = useMemo(() => ({ ...ALL_QUOTED, status }), [status]);
  const view = useListingView(filter);

  const header = (view.list.items.length > 0 || status) && (
    <ListTools label="Status" options={STATUSES} value={status} onChange={setStatus}>
      {view.summary && <QuoteTotals {...view.summary} />}
    </ListTools>
  );

  const empty = status ? (
    <EmptyState
      icon={Tag}
      title="No quotes with this status"
      action={{ title: 'Show all quotes', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      icon={Tag}
      title="You have not quoted yet"
      hint="Open a car in New and enter your price. You can follow and raise it here."
      action={{ title: 'See new cars', onPress: () => navigation.navigate('New') }}
    />
  );

  return <CarListScreen view={view} card={QuoteCard} header={header} empty={empty} />;
}
