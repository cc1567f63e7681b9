// A seller's pictures as thumbnails. Tapping one shows it large.
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING, STATES } from '../../constants/theme';
import Button from '../controls/Button';
import Photo from '../display/Photo';
import Pill from '../display/Pill';
import Dialog from '../feedback/Dialog';
import Row from '../layout/Row';

const THUMBNAIL_WIDTH = 80;
const GAP = 6;

/** `toolsFor(picture, close)` gives what staff can do to the enlarged one. */
export default function PictureGrid({ pictures, roomy = false, toolsFor }) {
  const [position, setPosition] = useState(null);
  const { width, height } = useWindowDimensions();
  const count = pictures.length;
  const enlarged = pictures[position];
  const nameOf = (index) => (count > 1 ? `Picture ${index + 1} of ${count}` : 'Picture');
  const step = (by) => setPosition((position + by + count) % count);

  const stepButtons = count > 1 && (
    <Row>
      <Button compact variant="secondary" title="Previous" onPress={() => step(-1)} />
      <Button compact variant="secondary" title="Next" onPress={() => step(1)} />
    </Row>
  );

  return (
    <View style={[styles.grid, !roomy && styles.threeWide]}>
      {pictures.map(({ id, cardUrl, isVin }, index) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Enlarge ${nameOf(index).toLowerCase()}`}
          onPress={() => setPosition(index)}
          style={({ pressed }) => pressed && STATES.pressed}
        >
          <Photo url={cardUrl} style={styles.thumbnail} />
          {isVin ? <Pill label="VIN" style={styles.mark} /> : null}
        </Pressable>
      ))}
      {enlarged && (
        <Dialog
          visible
          maxWidth={960}
          title={nameOf(position)}
          footer={stepButtons}
          onClose={() => setPosition(null)}
        >
          <Photo
            url={enlarged.url}
            label="The seller's picture"
            fit="contain"
            style={[styles.large, { height: Math.min(height * 0.6, width * 0.8) }]}
          />
          {toolsFor?.(enlarged, () => setPosition(null))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    paddingVertical: SPACING.xs,
  },
  threeWide: { maxWidth: 3 * THUMBNAIL_WIDTH + 2 * GAP },
  mark: { position: 'absolute', top: 2, left: 2 },
  thumbnail: { width: THUMBNAIL_WIDTH, height: 64, borderRadius: RADIUS.control },
  large: { marginHorizontal: -SPACING.md, borderRadius: RADIUS.control },
});
