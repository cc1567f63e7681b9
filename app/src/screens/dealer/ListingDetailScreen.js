// One car in full, with the way to quote on it or to reach its seller.
import ListingDetail from '../../components/dealer/ListingDetail';
import ListingGate from '../../components/dealer/ListingGate';
import { useListing } from '../../hooks/dealer/useListing';
import { useNextCar } from '../../hooks/dealer/useNextCar';
import { usePassing } from '../../hooks/dealer/usePassing';

function OneListing({ id, navigation }) {
  const { listing, offline, error, retry } = useListing(id);
  const nextId = useNextCar(id);
  const { pass, bringBack } = usePassing();

  function togglePass() {
    if (listing.passed) return bringBack(listing);
    pass(listing);
    return navigation.goBack();
  }

  if (!listing) {
    const toNew = () => navigation.popTo('Tabs', { screen: 'New' });
    return <ListingGate error={error} onRetry={retry} onLeave={toNew} />;
  }
  return (
    <ListingDetail
      listing={listing}
      offline={offline}
      error={error}
      onRetry={retry}
      onQuote={() => navigation.navigate('QuoteEntry', { id })}
      onToggle={togglePass}
      onNext={nextId && (() => navigation.setParams({ id: nextId }))}
    />
  );
}

export default function ListingDetailScreen({ route: { params }, navigation }) {
  return <OneListing key={params.id} id={params.id} navigation={navigation} />;
}
