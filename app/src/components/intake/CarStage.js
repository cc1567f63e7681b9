// Where one of a seller's cars stands: its listing's status, or else how far the questions have got.
import { stagePillOf } from '../../utils/threads';
import Pill from '../display/Pill';
import ListingStatus from '../listings/ListingStatus';

export default function CarStage({ car }) {
  if (car.listingStatus) return <ListingStatus listing={{ status: car.listingStatus }} />;
  return <Pill {...stagePillOf(car)} />;
}
