// A photo on its way to the server: its progress, or why it was not added.
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SPACING, TEXT } from '../../../constants/theme';
import IconButton from '../../controls/IconButton';

// The same file would only be refused again.
const FINAL_CODES = ['invalid', 'wrong_status'];

export default function UploadRow({ upload, onRetry, onDismiss }) {
  const { name, uri, progress = 0, isStalled, error } = upload;
  const percent = Math.round(progress * 100);
  // Once every byte has gone the server may keep the photo, so stopping would not take it back.
  const canStop = Boolean(error) || isStalled || progress < 1;
  const canRetry = error ? !FINAL_CODES.includes(error.code) : isStalled;

  return (
    <View style={[styles.row, error && styles.failed]}>
      <View style={styles.thumbnail}>
        <ImageIcon aria-hidden size={24} color={error ? COLORS.danger : COLORS.textOnMuted} />
        {uri && <Image source={uri} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.words}>
        <Text numberOfLines={1} style={TEXT.label}>
          {name}
        </Text>
        {error ? (
          <Text role="alert" style={styles.error}>
            {error.settled ? error.message : `Not added. ${error.message}`}
          </Text>
        ) : (
          <View
            role="progressbar"
            aria-label={`Uploading ${name}`}
            aria-valuenow={percent}
            aria-valuemin={0}
            aria-valuemax={100}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
      <View style={styles.tools}>
        {!error && (
          <Text style={styles.percent}>
            {isStalled ? 'Stuck' : percent ? `${percent}%` : 'Waiting'}
          </Text>
        )}
        {canRetry && (
          <IconButton icon={RotateCw} size={20} label={`Retry ${name}`} onPress={onRetry} />
        )}
        {canStop && <IconButton icon={X} size={20} label={`Remove ${name}`} onPress={onDismiss} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.muted,
  },
  failed: { backgroundColor: COLORS.brandWash },
  thumbnail: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  error: { ...TEXT.secondary, color: COLORS.danger },
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: COLORS.pale },
  bar: { height: 6, borderRadius: RADIUS.round, backgroundColor: COLORS.chosen },
  tools: { flexDirection: 'row', alignItems: 'center' },
  percent: { ...TEXT.caption, minWidth: 44, textAlign: 'center', color: COLORS.textOnMuted },
});
