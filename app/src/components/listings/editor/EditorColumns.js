// The editor's scrolling body. Two columns scroll apart, so the checklist stays beside the form.
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';

export const EDITOR_WIDTH = 1440;

const SCROLLER = { tabIndex: 0, keyboardShouldPersistTaps: 'handled' };

export default function EditorColumns({ split, side, scrollRef, children }) {
  return (
    <View style={styles.page}>
      <ScrollView
        {...SCROLLER}
        ref={scrollRef}
        style={styles.main}
        contentContainerStyle={[styles.column, split && styles.left]}
      >
        {children}
        {!split && side}
      </ScrollView>
      {split && (
        <ScrollView
          {...SCROLLER}
          style={styles.side}
          contentContainerStyle={[styles.column, styles.right]}
        >
          {side}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: EDITOR_WIDTH,
    alignSelf: 'center',
  },
  main: { flex: 1 },
  side: { width: 484, flexGrow: 0, flexShrink: 0 },
  column: { padding: SPACING.md, gap: SPACING.md },
  left: { paddingRight: SPACING.sm },
  right: { paddingLeft: SPACING.sm },
});
