// A stored photo. Until the listing is published it can be moved or deleted.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, STATES } from '../../../constants/theme';
import IconButton from '../../controls/IconButton';
import Photo from '../../display/Photo';
import Pill from '../../display/Pill';

export default function PhotoTile({ photos, index, canArrange, onView, onRemove }) {
  const name = `photo ${index + 1}`;
  const mover = (icon, direction, to) => (
    <IconButton
      icon={icon}
      label={`Move ${name} ${direction}`}
      disabled={!photos.stored[to]}
      meaning={`${index} ${photos.stored[to]?.id}`}
      onPress={() => photos.isOrdering || photos.move(index, to)}
    />
  );

  return (
    <View style={styles.tile}>
      <Pressable
        role="button"
        aria-label={`View ${name}`}
        onPress={onView}
        style={({ pressed }) => pressed && STATES.pressed}
      >
        <Photo url={photos.stored[index].cardUrl} style={styles.photo} />
      </Pressable>
      {index === 0 && <Pill label="Cover" style={styles.cover} />}
      {canArrange && (
        <View style={styles.tools}>
          {mover(ChevronLeft, 'earlier', index - 1)}
          <IconButton icon={Trash} size={18} label={`Delete ${name}`} onPress={onRemove} />
          {mover(ChevronRight, 'later', index + 1)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.control,
  },
  photo: { aspectRatio: 4 / 3 },
  cover: { position: 'absolute', top: 6, left: 6, pointerEvents: 'none' },
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
});
