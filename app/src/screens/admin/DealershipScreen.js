// One dealership, or without an id the form that creates one.
import DealershipDetail from './DealershipDetail';
import NewDealership from './NewDealership';

export default function DealershipScreen({ navigation, route }) {
  const id = route.params?.id;

  // After a lost reply the new one's id is not known, and the list shows it.
  const show = (created) =>
    created
      ? navigation.setParams({ id: created })
      : navigation.popTo('Tabs', { screen: 'Dealerships' });

  if (!id) return <NewDealership onCreated={show} />;
  return (
    <DealershipDetail
      key={id}
      id={id}
      onOpenHistory={() => navigation.navigate('Audit', { dealershipId: id })}
      onOpenListing={(listingId) => navigation.navigate('ListingEditor', { id: listingId })}
    />
  );
}
