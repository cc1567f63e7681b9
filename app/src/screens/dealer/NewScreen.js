// Open cars that the dealership has not quoted on.
import Car from 'lucide-react-native/icons/car';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import PermissionBanner from '../../components/account/PermissionBanner';
import SearchBox from '../../components/controls/SearchBox';
import ArrivalsPill from '../../components/dealer/ArrivalsPill';
import CarListScreen from '../../components/dealer/CarListScreen';
import ListTools from '../../components/dealer/ListTools';
import NewCard from '../../components/dealer/NewCard';
import EmptyState from '../../components/feedback/EmptyState';
import { useHeldArrivals } from '../../hooks/dealer/useHeldArrivals';
import { useListingView } from '../../hooks/dealer/useListingView';
import { useNewFilter } from '../../hooks/dealer/useNewFilter';
import { usePassing } from '../../hooks/dealer/usePassing';

const SORTS = [
  { value: undefined, label: 'Newest' },
  { value: 'ending', label: 'Ending soonest' },
  { value: 'price', label: 'Lowest price' },
  { value: 'km', label: 'Lowest km' },
];

export default function NewScreen({ navigation }) {
  const { filter, search, setSearch, setSort } = useNewFilter();
  const view = useListingView(filter);
  const arrivals = useHeldArrivals(view.list.items, view.updatedAt);
  const { pass } = usePassing();
  const cardProps = useMemo(() => ({ onToggle: pass }), [pass]);

  const hasTools = view.list.items.length > 0 || view.list.loading || Boolean(search || filter.q);
  const tools = hasTools && (
    <ListTools label="Sort by" options={SORTS} value={filter.sort} onChange={setSort}>
      <SearchBox value={search} onChange={setSearch} placeholder="Search make, model or rego" />
    </ListTools>
  );

  const empty = filter.q ? (
    <EmptyState
      icon={SearchX}
      title={`No new cars match “${filter.q}”`}
      hint="Try a make, a model or a rego."
      action={{ title: 'Show all cars', onPress: () => setSearch('') }}
    />
  ) : (
    <EmptyState
      icon={Car}
      title="No new cars in your buying area"
      hint="Cars that match your buying profile appear here as soon as they go live."
    />
  );

  return (
    <CarListScreen
      view={view}
      card={NewCard}
      cardProps={cardProps}
      action={{
        icon: EyeOff,
        label: 'Passed cars',
        onPress: () => navigation.navigate('PassedCars'),
      }}
      banner={<PermissionBanner />}
      header={tools}
      empty={empty}
      {...arrivals.listProps}
    >
      <ArrivalsPill count={arrivals.count} onPress={arrivals.reveal} />
    </CarListScreen>
  );
}
