// One photo of the carousel. Only those beside the current one are downloaded.
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import Photo from '../display/Photo';

const ON_DARK = { backgroundColor: COLORS.night };

export default function PhotoSlide({ photos, position, index, whole = false, style }) {
  // The first draw has only the current photo, in the size that its card has already loaded.
  const isDrawn = useDeferredValue(true, whole);
  if (Math.abs(position - index) > (isDrawn ? 1 : 0)) return <View style={style} />;
  const { url, cardUrl } = photos[position];

  return (
    <Photo
      url={isDrawn ? url : undefined}
      previewUrl={cardUrl}
      label={`Photo ${position + 1}`}
      fit={whole ? 'contain' : 'cover'}
      style={[style, whole && ON_DARK]}
    />
  );
}
