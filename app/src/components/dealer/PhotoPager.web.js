// Photos that swipe sideways on the web, by the browser's own scroll snapping.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_ZOOM } from '../../constants/theme';
import PhotoSlide from './PhotoSlide';

const photoInView = ({ scrollLeft, clientWidth }) => Math.round(scrollLeft / clientWidth);

function centre(node) {
  node?.scrollTo(
    (node.scrollWidth - node.clientWidth) / 2,
    (node.scrollHeight - node.clientHeight) / 2,
  );
}

/** The mouse drags a zoomed photo, as a finger does. */
function dragAlong({ buttons, currentTarget, movementX, movementY }) {
  if (buttons === 1) currentTarget.scrollBy(-movementX, -movementY);
}

export default function PhotoPager({ photos, index, onIndex, whole, zoomed, onZoom, onPress }) {
  const strip = useRef(null);
  // The photo that the strip was last known to show. Asking the page would force a layout.
  const inView = useRef(0);

  useEffect(() => {
    if (inView.current === index) return;
    inView.current = index;
    strip.current.scrollTo({ left: index * strip.current.clientWidth });
  }, [index]);

  function followSwipe({ currentTarget }) {
    inView.current = photoInView(currentTarget);
    onIndex(inView.current);
  }

  const slide = (position, style) => (
    <PhotoSlide photos={photos} position={position} index={index} whole={whole} style={style} />
  );

  return (
    <View style={styles.fill} onClick={onPress}>
      <div
        ref={strip}
        role="group"
        aria-label="Photos"
        tabIndex={0}
        onScroll={followSwipe}
        onDoubleClick={() => whole && onZoom(true)}
        style={STRIP}
      >
        {photos.map(({ id }, position) => (
          <View key={id} style={styles.page}>
            {slide(position, styles.slide)}
          </View>
        ))}
      </div>
      {zoomed && (
        <div
          ref={centre}
          role="group"
          aria-label="Zoomed photo"
          tabIndex={0}
          onMouseMove={dragAlong}
          onDoubleClick={() => onZoom(false)}
          style={ZOOMED}
        >
          {slide(index, styles.enlarged)}
        </div>
      )}
    </View>
  );
}

const SCROLLER = { position: 'absolute', inset: 0, scrollbarWidth: 'none', userSelect: 'none' };
const STRIP = {
  ...SCROLLER,
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  cursor: 'zoom-in',
};
const ZOOMED = { ...SCROLLER, overflow: 'auto', cursor: 'grab' };
const ENLARGED = `${PHOTO_ZOOM * 100}%`;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', scrollSnapAlign: 'start', scrollSnapStop: 'always' },
  slide: { flex: 1, pointerEvents: 'none' },
  enlarged: { width: ENLARGED, height: ENLARGED, pointerEvents: 'none' },
});
