// Open cars that the dealership has not quoted on.
import { isFilterOn } from '@dealer-car-buying/rules/filter';
import { formatCount } from '@dealer-car-buying/rules/formats';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Car from 'lucide-react-native/icons/car';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PermissionBanner, { useAlertOffer } from '../../components/account/PermissionBanner';
import Button from '../../components/controls/Button';
import CarListScreen from '../../components/dealer/CarListScreen';
import FilterSheet from '../../components/dealer/FilterSheet';
import FilterStrip from '../../components/dealer/FilterStrip';
import ListTools, { ChoiceTool, NoMatch, Tool } from '../../components/dealer/ListTools';
import NewCard from '../../components/dealer/NewCard';
import EmptyState from '../../components/feedback/EmptyState';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import { COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useArrivals } from '../../hooks/dealer/useArrivals';
import { useCarList, useNewView } from '../../hooks/dealer/useCarList';
import { useSavedFilter } from '../../hooks/dealer/useSavedFilter';

const SORTS = [
  { value: undefined, label: 'Newest' },
  { value: 'ending', label: 'Ending soonest' },
  { value: 'price', label: 'Lowest price' },
  { value: 'km', label: 'Lowest km' },
  { value: 'distance', label: 'Nearest' },
];

const NOTHING_NEW = (
  <EmptyState
    icon={Car}
    title="No new cars in your buying area"
    hint="Cars that match your buying profile appear here as soon as they go live."
  />
);

/** Floats over a list to say that cars have arrived out of sight. */
function ArrivalsPill({ count, onPress }) {
  return (
    <View aria-live="polite" style={styles.float}>
      {count > 0 && (
        <Button
          compact
          icon={Sparkles}
          title={formatCount(count, 'new car')}
          guardKey=""
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

export default function NewScreen({ navigation }) {
  const { view, search, setSort } = useNewView();
  const cars = useCarList(view);
  const arrivals = useArrivals(cars);
  const saved = useSavedFilter();
  // The banner unmounts during an outage, so its query lives here and is not sent again after it.
  const alertOffer = useAlertOffer();
  const [isFiltering, setIsFiltering] = useState(false);
  const editFilter = () => setIsFiltering(true);
  const isFiltered = isFilterOn(view.filter);

  function sortBy(sort) {
    setSort(sort);
    // Distances are measured from the filter's postcode.
    if (sort === 'distance' && !view.filter?.near) editFilter();
  }

  // The count under a search is not the number that would be passed.
  const canPassRest = !view.q && !cars.offline;
  const strip = (
    <>
      {isFiltered && (
        <FilterStrip
          saved={saved}
          hiddenCount={cars.hiddenCount}
          onPassRest={canPassRest && (() => saved.passRest(cars.countedAt))}
        />
      )}
      <UnknownOutcomes subject="passRest" />
      {!isFiltering && <UnknownOutcomes subject="filter" />}
    </>
  );

  function whyEmpty() {
    if (view.q) return <NoMatch what="new cars" search={search} />;
    if (!isFiltered || cars.hiddenCount === 0) return NOTHING_NEW;
    const action = { title: 'Change filter', onPress: editFilter };
    return <EmptyState icon={Sliders} title="No new cars fit your filter" action={action} />;
  }

  return (
    <CarListScreen
      cars={cars}
      card={NewCard}
      subtitle={view.sort && SORTS.find(({ value }) => value === view.sort).label}
      actions={[
        { icon: Star, label: 'Shortlist', onPress: () => navigation.navigate('Shortlist') },
        { icon: EyeOff, label: 'Passed cars', onPress: () => navigation.navigate('PassedCars') },
      ]}
      banner={<PermissionBanner offer={alertOffer} />}
      header={
        <ListTools search={search} below={strip}>
          <ChoiceTool
            icon={ArrowUpDown}
            caption="Sort"
            options={SORTS}
            value={view.sort}
            onChange={sortBy}
          />
          <Tool icon={Sliders} caption="Filter" isOn={isFiltered} onPress={editFilter} />
        </ListTools>
      }
      empty={whyEmpty()}
      {...arrivals.listProps}
    >
      <ArrivalsPill count={arrivals.count} onPress={arrivals.reveal} />
      {isFiltering && (
        <FilterSheet
          filter={view.filter}
          onSave={saved.save}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </CarListScreen>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
  pill: {
    ...SHADOWS.raised,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.chosen,
  },
});
