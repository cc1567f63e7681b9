// A listing's photos in the page. A tap opens them over the whole screen.
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING, STATES } from '../../constants/theme';
import Photo from '../display/Photo';
import PhotoStage from './PhotoStage';
import PhotoViewer from './PhotoViewer';

function Thumbnails({ photos, index, onIndex }) {
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
      {photos.map(({ id, cardUrl }, position) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Show photo ${position + 1}`}
          onPress={() => onIndex(position)}
          style={({ pressed }) => [
            styles.ring,
            position === index && styles.current,
            pressed && STATES.pressed,
          ]}
        >
          <Photo url={cardUrl} style={styles.thumbnail} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

/** When `roomy` it is rounded and has thumbnails; otherwise it runs to the screen's edges. */
export default function PhotoCarousel({ listing: { photos, photoCount }, roomy }) {
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const stage = { photos, total: photoCount, index, onIndex: setIndex };
  const view = () => setViewing(true);

  return (
    <View>
      <PhotoStage
        {...stage}
        buttons={[{ icon: Maximize2, label: 'Enlarge photos', onPress: view }]}
        onPress={view}
        style={[styles.stage, roomy && styles.rounded]}
      />
      {roomy && <Thumbnails {...stage} />}
      {viewing && <PhotoViewer {...stage} onClose={() => setViewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', aspectRatio: 3 / 2 },
  rounded: { borderRadius: RADIUS.card },
  strip: { flexGrow: 0, marginTop: SPACING.sm },
  thumbnails: { gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: COLORS.clear, borderRadius: RADIUS.card },
  current: { borderColor: COLORS.chosen },
  thumbnail: { width: 96, height: 64, borderRadius: RADIUS.control },
});
