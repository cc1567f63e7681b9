// One dealership, or without an id the form that creates one.
import DealershipDetail from './DealershipDetail';
import NewDealership from './NewDealership';

export default function DealershipScreen({ navigation, route }) {
  const id = route.params?.id;

  if (!id) return <NewDealership onCreated={(created) => navigation.setParams({ id: created })} />;
  return (
    <DealershipDetail
      key={id}
      id={id}
      onOpenListing={(listingId) => navigation.navigate('ListingEditor', { id: listingId })}
    />
  );
}
