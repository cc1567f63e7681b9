// A photo from our server, which asks for the session token. A pale icon stands in until it shows.
import { Image } from 'expo-image';
import Car from 'lucide-react-native/icons/car';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { TokenContext } from '../../context/TokenContext';
import { SOURCE_IS_LOADED, usePhotoSource } from '../../services/photoCache';

/** `previewUrl` is a smaller copy, which shows until the photo itself has loaded. */
function Photo({ url, previewUrl, label = '', fit = 'cover', style, ...rest }) {
  const token = useContext(TokenContext);
  const preview = usePhotoSource(previewUrl, token);
  const source = usePhotoSource(url, token) ?? preview;

  return (
    <View style={[styles.frame, style]}>
      {(!source || (fit === 'cover' && !SOURCE_IS_LOADED)) && (
        <Car aria-hidden size={32} color={COLORS.pale} />
      )}
      {source && (
        <Image
          source={source}
          placeholder={preview}
          placeholderContentFit={fit}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="memory-disk"
          loading="eager"
          recyclingKey={previewUrl ?? url}
          style={StyleSheet.absoluteFill}
          {...rest}
        />
      )}
    </View>
  );
}

export default memo(Photo);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.muted,
  },
});
