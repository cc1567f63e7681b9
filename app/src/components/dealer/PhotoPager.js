// Photos that swipe sideways on a phone. Shown `whole`, they also zoom by pinch or double tap.
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePagerGestures } from '../../hooks/dealer/usePagerGestures';
import PhotoSlide from './PhotoSlide';

export default function PhotoPager({ photos, whole, ...pager }) {
  const { gesture, onLayout, stripStyle, zoomStyle } = usePagerGestures({
    ...pager,
    count: photos.length,
    zoomable: whole,
  });

  // A modal is outside the app's own gesture root on Android.
  return (
    <GestureHandlerRootView style={styles.frame} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Animated.View style={[styles.strip, { width: `${photos.length * 100}%` }, stripStyle]}>
              {photos.map(({ id }, position) => (
                <PhotoSlide
                  key={id}
                  photos={photos}
                  position={position}
                  index={pager.index}
                  whole={whole}
                  style={styles.fill}
                />
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  strip: { flex: 1, flexDirection: 'row' },
});
