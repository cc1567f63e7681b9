// Open cars that the dealership has not quoted on.
import Car from 'lucide-react-native/icons/car';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import PermissionBanner from '../../components/account/PermissionBanner';
import ArrivalsPill from '../../components/dealer/ArrivalsPill';
import CarListScreen from '../../components/dealer/CarListScreen';
import NewCard from '../../components/dealer/NewCard';
import NewTools from '../../components/dealer/NewTools';
import EmptyState from '../../components/feedback/EmptyState';
import { useHeldArrivals } from '../../hooks/dealer/useHeldArrivals';
import { useListingView } from '../../hooks/dealer/useListingView';
import { useNewFilter } from '../../hooks/dealer/useNewFilter';
import { usePassing } from '../../hooks/dealer/usePassing';

export default function NewScreen({ navigation }) {
  const { filter, search, setSearch, setSort } = useNewFilter();
  const view = useListingView(filter);
  const arrivals = useHeldArrivals(view.list.items, view.updatedAt);
  const { pass } = usePassing();
  const cardProps = useMemo(() => ({ onToggle: pass }), [pass]);

  const hasTools = view.list.items.length > 0 || view.list.loading || Boolean(search || filter.q);
  const tools = hasTools && (
    <NewTools search={search} onSearch={setSearch} sort={filter.sort} onSort={setSort} />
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
