// A listing's photos in the page. A tap opens them over the whole screen.
import { StatusBar } from 'expo-status-bar';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SPACING, STATES } from '../../constants/theme';
import Photo from '../display/Photo';
import PhotoStage from './PhotoStage';

/** A listing's photos over the whole screen, where they can be zoomed. */
function PhotoViewer({ onClose, onIndex, ...stage }) {
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);

  const zoom = zoomed ? { icon: ZoomOut, label: 'Zoom out' } : { icon: ZoomIn, label: 'Zoom in' };
  const buttons = [
    { ...zoom, onPress: () => setZoomed(!zoomed) },
    { icon: X, label: 'Close photos', onPress: onClose },
  ];

  function show(index) {
    setZoomed(false);
    onIndex(index);
  }

  return (
    <Modal statusBarTranslucent aria-label="Photos" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}>
        <PhotoStage
          {...stage}
          whole
          buttons={buttons}
          zoomed={zoomed}
          onZoom={setZoomed}
          onIndex={show}
          style={styles.backdrop}
        />
      </View>
    </Modal>
  );
}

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
  backdrop: { flex: 1, backgroundColor: COLORS.night },
});
