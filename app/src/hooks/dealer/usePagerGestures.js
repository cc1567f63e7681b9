// The carousel's gestures on a phone: swipe, tap, pinch and double tap. They run on the UI thread.
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PHOTO_ZOOM } from '../../constants/theme';

const MOST_ZOOM = 5;
const SWIPE_SLOP = 12;
// A flick counts for the distance that it would cover in this many seconds.
const FLICK_SECONDS = 0.2;

function useZoom(zoomed, size) {
  const scale = useSharedValue(1);
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);

  useEffect(() => {
    if (!zoomed) scale.set(withTiming(1));
    else if (scale.get() === 1) scale.set(withTiming(PHOTO_ZOOM));
  }, [scale, zoomed]);

  /** Keeps the photo's edge from coming inside the frame. */
  const within = (shift, side) => {
    'worklet';
    const slack = (size.get()[side] * (scale.get() - 1)) / 2;
    return clamp(shift, -slack, slack);
  };

  const shiftBy = (x, y) => {
    'worklet';
    shiftX.set(within(within(shiftX.get(), 'width') + x, 'width'));
    shiftY.set(within(within(shiftY.get(), 'height') + y, 'height'));
  };

  const aimAt = (x, y) => {
    'worklet';
    shiftX.set((size.get().width / 2 - x) * (PHOTO_ZOOM - 1));
    shiftY.set((size.get().height / 2 - y) * (PHOTO_ZOOM - 1));
  };

  const style = useAnimatedStyle(() => {
    const slackX = (size.get().width * (scale.get() - 1)) / 2;
    const slackY = (size.get().height * (scale.get() - 1)) / 2;
    return {
      transform: [
        { translateX: clamp(shiftX.get(), -slackX, slackX) },
        { translateY: clamp(shiftY.get(), -slackY, slackY) },
        { scale: scale.get() },
      ],
    };
  });

  return { scale, shiftBy, aimAt, style };
}

export function usePagerGestures({ count, index, onIndex, zoomable, zoomed, onZoom, onPress }) {
  const size = useSharedValue({ width: 0, height: 0 });
  // In photos, so 1.5 is halfway from the second to the third.
  const position = useSharedValue(index);
  const { scale, shiftBy, aimAt, style: zoomStyle } = useZoom(zoomed, size);

  useEffect(() => void position.set(withTiming(index)), [position, index]);

  const drag = Gesture.Pan()
    .withTestId(zoomable ? 'viewer-drag' : 'carousel-drag')
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) shiftBy(changeX, changeY);
      else position.set(clamp(position.get() - changeX / size.get().width, -0.1, count - 0.9));
    })
    .onEnd(({ translationX, velocityX }) => {
      if (scale.get() > 1) return;
      const travel = (translationX + velocityX * FLICK_SECONDS) / size.get().width;
      const next = clamp(index - clamp(Math.round(travel), -1, 1), 0, count - 1);
      position.set(withTiming(next));
      scheduleOnRN(onIndex, next);
    });

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoom, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!zoomed) aimAt(x, y);
      scheduleOnRN(onZoom, !zoomed);
    });

  const tap = Gesture.Tap().onEnd(() => scheduleOnRN(onPress));

  // Within the page, an upward or downward drag is left to scroll it.
  const slop = [-SWIPE_SLOP, SWIPE_SLOP];
  const gesture = zoomable
    ? Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag))
    : Gesture.Race(drag.activeOffsetX(slop).failOffsetY(slop), tap);

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * size.get().width }],
  }));

  const onLayout = ({ nativeEvent }) => size.set(nativeEvent.layout);
  return { gesture, onLayout, stripStyle, zoomStyle };
}
