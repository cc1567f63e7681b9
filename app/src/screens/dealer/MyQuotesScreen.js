// Cars that the dealership has quoted on and not won.
import { formatDollars, formatNumber } from '@dealer-car-buying/rules/formats';
import { QUOTE_STATUS_LABELS } from '@dealer-car-buying/rules/quotes';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState } from 'react';
import CarListScreen from '../../components/dealer/CarListScreen';
import ListTools, { ChoiceTool, NoMatch, Totals } from '../../components/dealer/ListTools';
import QuoteCard from '../../components/dealer/QuoteCard';
import { QUOTE_COLUMNS } from '../../components/dealer/tableColumns';
import EmptyState from '../../components/feedback/EmptyState';
import { useCarList } from '../../hooks/dealer/useCarList';
import { useSearch } from '../../hooks/useSearch';
import { joinFacts } from '../../utils/joinFacts';

const SORTS = [
  { value: undefined, label: 'Latest quote' },
  { value: 'ending', label: 'Ending soonest' },
];

const STATUSES = [
  { value: undefined, label: 'All' },
  ...Object.entries(QUOTE_STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

const figuresOf = ({ openCount, openTotal }) => [
  { value: formatNumber(openCount), label: `Open quote${openCount === 1 ? '' : 's'}` },
  { value: formatDollars(openTotal), label: 'Total on offer' },
];

export default function MyQuotesScreen({ navigation }) {
  const [status, setStatus] = useState();
  const [sort, setSort] = useState();
  const { q, search } = useSearch();
  const cars = useCarList(useMemo(() => ({ tab: 'quoted', q, status, sort }), [q, status, sort]));

  const header = Boolean(cars.list.items.length || status || search.value || q) && (
    <ListTools search={search} below={cars.summary && <Totals figures={figuresOf(cars.summary)} />}>
      <ChoiceTool
        icon={ArrowUpDown}
        caption="Sort"
        options={SORTS}
        value={sort}
        onChange={setSort}
      />
      <ChoiceTool
        icon={ListFilter}
        caption="Status"
        options={STATUSES}
        value={status}
        onChange={setStatus}
      />
    </ListTools>
  );

  function whyEmpty() {
    if (q) return <NoMatch what="quotes" search={search} />;
    if (status) {
      const action = { title: 'Show all quotes', onPress: () => setStatus(undefined) };
      return <EmptyState icon={Tag} title="No quotes with this status" action={action} />;
    }
    return (
      <EmptyState
        icon={Tag}
        title="You have not quoted yet"
        hint="Open a car in New and enter your price. You can follow and raise it here."
        action={{ title: 'See new cars', onPress: () => navigation.navigate('New') }}
      />
    );
  }

  return (
    <CarListScreen
      cars={cars}
      card={QuoteCard}
      table={QUOTE_COLUMNS}
      subtitle={joinFacts(QUOTE_STATUS_LABELS[status], sort && SORTS[1].label)}
      header={header}
      empty={whyEmpty()}
    />
  );
}
