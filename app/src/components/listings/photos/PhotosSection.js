// The listing's photos, those still being sent, and the buttons that add more.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import Camera from 'lucide-react-native/icons/camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING, STATES } from '../../../constants/theme';
import Button from '../../controls/Button';
import IconButton from '../../controls/IconButton';
import Photo from '../../display/Photo';
import Pill from '../../display/Pill';
import Banner from '../../feedback/Banner';
import ConfirmAction from '../../feedback/ConfirmAction';
import Dialog from '../../feedback/Dialog';
import FailureBanner from '../../feedback/FailureBanner';
import FormSection from '../../forms/FormSection';
import Row from '../../layout/Row';
import UploadRow from './UploadRow';

/** A stored photo. Until the listing is published it can be moved or deleted. */
function PhotoTile({ photos, index, canArrange, onView, onRemove }) {
  const name = `photo ${index + 1}`;
  const mover = (icon, direction, to) => (
    <IconButton
      icon={icon}
      label={`Move ${name} ${direction}`}
      disabled={!photos.stored[to]}
      guardKey={`${index} ${photos.stored[to]?.id}`}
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

function PhotoFailure({ photos: { failure, add } }) {
  if (failure?.code !== 'camera_denied') return <FailureBanner error={failure} />;
  return (
    <Banner
      rounded
      message={failure.message}
      detail="Allow it in the phone’s settings, or use photos that you already have."
      action={{ title: 'Choose from library', onPress: () => add('library') }}
    />
  );
}

function hintFor(status, count) {
  if (count >= PHOTO_COUNT.max) return `A listing holds at most ${PHOTO_COUNT.max} photos.`;
  if (status === 'open') return 'More can be added, but none can be moved or deleted now.';
  return allows(status, 'editFacts')
    ? `Add ${PHOTO_COUNT.min} to ${PHOTO_COUNT.max}. Dealers see the cover first.`
    : null;
}

export default function PhotosSection({ status = 'draft', photos, columns }) {
  const { stored, uploads } = photos;
  const [viewed, setViewed] = useState(null);
  const [removing, setRemoving] = useState(null);
  const canAdd = allows(status, 'addPhoto') && stored.length < PHOTO_COUNT.max;
  if (!canAdd && !stored.length && !uploads.length) return null;

  const adder = (source, title, icon) => (
    <Button variant="secondary" icon={icon} title={title} onPress={() => photos.add(source)} />
  );

  return (
    <FormSection
      title="Photos"
      hint={hintFor(status, stored.length)}
      aside={
        <Pill
          label={`${stored.length} added`}
          tone={stored.length >= PHOTO_COUNT.min ? 'green' : 'grey'}
        />
      }
    >
      {stored.length > 0 && (
        <View style={styles.grid}>
          {stored.map((photo, index) => (
            <View key={photo.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <PhotoTile
                photos={photos}
                index={index}
                canArrange={allows(status, 'editFacts')}
                onView={() => setViewed(photo)}
                onRemove={() => setRemoving(photo)}
              />
            </View>
          ))}
        </View>
      )}
      {uploads.length > 0 && (
        <View style={styles.uploads}>
          {uploads.map((upload) => (
            <UploadRow
              key={upload.key}
              upload={upload}
              onRetry={() => photos.retry(upload)}
              onDismiss={() => photos.dismiss(upload)}
            />
          ))}
        </View>
      )}
      <PhotoFailure photos={photos} />
      {canAdd && (
        <Row>
          {adder('camera', 'Camera', Camera)}
          {adder('library', 'Library', Images)}
        </Row>
      )}
      {viewed && (
        <Dialog visible title="Photo" maxWidth={900} onClose={() => setViewed(null)}>
          <Photo url={viewed.url} label="The photo, enlarged" fit="contain" style={styles.large} />
        </Dialog>
      )}
      {removing && (
        <ConfirmAction
          title="Delete this photo?"
          confirmTitle="Delete"
          doneMessage="Photo deleted"
          action={() => photos.remove(removing)}
          onClose={() => setRemoving(null)}
        >
          <Photo url={removing.cardUrl} style={styles.large} />
        </ConfirmAction>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  uploads: { gap: SPACING.sm },
  large: { aspectRatio: 4 / 3, borderRadius: RADIUS.control },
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
