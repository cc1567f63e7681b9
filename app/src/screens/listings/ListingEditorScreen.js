// Edits, verifies and publishes a listing.
import Screen from '../../components/layout/Screen';

export default function ListingEditorScreen() {
  return <Screen />;
}
