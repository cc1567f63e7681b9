// A listing's photos over the whole screen, where they can be zoomed.
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/theme';
import PhotoStage from './PhotoStage';

export default function PhotoViewer({ onClose, onIndex, ...stage }) {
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

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: COLORS.night } });
