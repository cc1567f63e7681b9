// Takes a first quote or a raise, then returns to the listing.
import ListingGate from '../../components/dealer/ListingGate';
import QuoteForm from '../../components/dealer/QuoteForm';
import { useListing } from '../../hooks/dealer/useListing';

export default function QuoteEntryScreen({ route, navigation }) {
  const { id } = route.params;
  const { listing, offline, error, retry } = useListing(id);

  if (!listing) {
    const toNew = () => navigation.popTo('Tabs', { screen: 'New' });
    return <ListingGate error={error} onRetry={retry} onLeave={toNew} />;
  }
  return (
    <QuoteForm
      key={id}
      listing={listing}
      offline={offline}
      onSaved={() => navigation.popTo('ListingDetail', { id }, { merge: true })}
    />
  );
}
