// One photo of the carousel. Only those beside the current one are downloaded.
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import Photo from '../display/Photo';

const ON_DARK = { backgroundColor: COLORS.night };

export default function PhotoSlide({ photos, position, index, whole = false, style }) {
  if (Math.abs(position - index) > 1) return <View style={style} />;

  return (
    <Photo
      url={photos[position].url}
      previewUrl={photos[position].cardUrl}
      label={`Photo ${position + 1}`}
      fit={whole ? 'contain' : 'cover'}
      style={[style, whole && ON_DARK]}
    />
  );
}
