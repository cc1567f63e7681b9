// The pager with its controls: arrows, arrow keys, a count, and buttons in the corner.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import IconButton from '../controls/IconButton';
import AfterFirstDraw from '../layout/AfterFirstDraw';
import PhotoPager from './PhotoPager';

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

function OverlayButton(button) {
  return <IconButton color={COLORS.textOnBrand} style={styles.button} {...button} />;
}

/** `total` can be more than the photos that have loaded. `buttons` are IconButton props. */
export default function PhotoStage({ total, buttons, style, ...pager }) {
  const { photos, index, onIndex, zoomed } = pager;
  const step = (by) => onIndex((index + by + photos.length) % photos.length);

  function stepByKey(event) {
    if (!KEY_STEPS[event.key] || zoomed) return;
    event.preventDefault();
    step(KEY_STEPS[event.key]);
  }

  return (
    <View style={[styles.stage, style]} onKeyDown={stepByKey}>
      <PhotoPager {...pager} />
      <AfterFirstDraw>
        {photos.length > 1 && (
          <View style={[styles.group, { bottom: SPACING.sm }]}>
            <OverlayButton icon={ChevronLeft} label="Previous photo" onPress={() => step(-1)} />
            <OverlayButton icon={ChevronRight} label="Next photo" onPress={() => step(1)} />
          </View>
        )}
        <View style={[styles.group, { top: SPACING.sm }]}>
          {buttons.map((button, position) => (
            <OverlayButton key={position} size={20} {...button} />
          ))}
        </View>
        <Text aria-live="polite" style={styles.count}>{`${index + 1} of ${total}`}</Text>
      </AfterFirstDraw>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  button: { backgroundColor: COLORS.scrim },
  group: { position: 'absolute', right: SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  count: {
    ...TEXT.pill,
    position: 'absolute',
    left: 12,
    bottom: 12,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
    color: COLORS.textOnBrand,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.night,
  },
});
