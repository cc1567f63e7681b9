// All that a seller has told us of one car, with its pictures and the way to give it up.
import { canDraft } from '../../utils/threads';
import Button from '../controls/Button';
import CarFacts from './CarFacts';
import CarPictures from './CarPictures';

export default function CarAnswers({ thread, car, actions, onDrop }) {
  return (
    <>
      <CarFacts car={car} />
      <CarPictures thread={thread} car={car} pictures={car.pictures} actions={actions} />
      {canDraft(car) && <Button compact variant="quiet" title="Drop this car" onPress={onDrop} />}
    </>
  );
}
