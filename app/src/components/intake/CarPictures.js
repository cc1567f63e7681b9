// A seller's pictures, which staff can move to another of their cars or keep off the listing.
import { carName, carsInPlay } from '../../utils/threads';
import Button from '../controls/Button';
import PictureGrid from './PictureGrid';

/** `car` is the one that the pictures are filed under, if any. */
export default function CarPictures({ thread, car, pictures, actions }) {
  function toolsFor({ id, isVin, listingId }, close) {
    if (listingId) return null;
    const tool = (title, change) => (
      <Button
        key={change.carId ?? title}
        compact
        variant="secondary"
        title={title}
        guardKey={id}
        onPress={() => {
          close();
          actions.run('filePicture', { id, ...change });
        }}
      />
    );
    const others = carsInPlay(thread).filter((other) => other.id !== car?.id);
    return [
      ...others.map((other) => tool(`This is the ${carName(other)}`, { carId: other.id })),
      car &&
        tool(isVin ? 'This is not the VIN' : 'This shows the VIN: keep it off the listing', {
          isVin: !isVin,
        }),
    ];
  }

  return pictures.length > 0 && <PictureGrid roomy pictures={pictures} toolsFor={toolsFor} />;
}
