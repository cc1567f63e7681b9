// One car in full, with the way to quote on it or to reach its seller.
import { useState } from 'react';
import ListingDetail from '../../components/dealer/ListingDetail';
import ListingGate from '../../components/dealer/ListingGate';
import { useCarChanges } from '../../hooks/dealer/useCarChanges';
import { useListing } from '../../hooks/dealer/useListing';
import { useNextCar } from '../../hooks/dealer/useNextCar';

function OneListing({ id, from, followsAnother, navigation }) {
  const { listing, offline, error, retry } = useListing(id);
  const nextId = useNextCar(id, from === 'shortlist');
  const { togglePass } = useCarChanges();
  const goOn = nextId && (() => navigation.setParams({ id: nextId }));

  function passAndGoOn() {
    togglePass(listing);
    if (listing.passed) return;
    if (goOn) goOn();
    else navigation.goBack();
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
      isGuarded={followsAnother}
      onToggle={passAndGoOn}
      onNext={goOn}
    />
  );
}

export default function ListingDetailScreen({ route: { params }, navigation }) {
  const [firstId] = useState(params.id);
  const shown = { ...params, followsAnother: params.id !== firstId };
  return <OneListing key={params.id} {...shown} navigation={navigation} />;
}
