// The list on the web, where FlashList draws every row once another screen covers it.
// A browser reports a row's resizing but not its moving, so FlatList's own record of where rows lie
// goes stale when one is added or removed. It is given their places from their heights instead.
import { createContext, useCallback, useContext, useState } from 'react';
import { FlatList, View } from 'react-native';
import { createRowRuler } from './rowRuler';

const A_FEW_ROWS_A_FRAME = {
  scrollEventThrottle: 16,
  updateCellsBatchingPeriod: 16,
  maxToRenderPerBatch: 2,
};

const NoteHeight = createContext(null);

function MeasuredRow({ item, style, children }) {
  const noteHeight = useContext(NoteHeight);
  const measure = ({ nativeEvent }) => noteHeight([item].flat()[0], nativeEvent.layout.height);

  return (
    <View style={style} onLayout={measure}>
      {children}
    </View>
  );
}

function RuledList(props) {
  const { numColumns, keyExtractor } = props;
  const [ruler] = useState(createRowRuler);
  const noteHeight = useCallback(
    (item, height) => ruler.note(keyExtractor(item), height),
    [ruler, keyExtractor],
  );

  // FlatList misses the end if the scrolling gets there before the last row has been drawn.
  function followScroll(event) {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (below < layoutMeasurement.height * props.onEndReachedThreshold) props.onEndReached?.();
    props.onScroll?.(event);
  }

  return (
    <NoteHeight value={noteHeight}>
      <FlatList
        windowSize={5}
        tabIndex={0}
        CellRendererComponent={MeasuredRow}
        getItemLayout={(data, row) => ruler.rowsOf(data, numColumns, keyExtractor)[row]}
        {...A_FEW_ROWS_A_FRAME}
        {...props}
        onScroll={followScroll}
        keyboardDismissMode="none"
      />
    </NoteHeight>
  );
}

export default function VirtualList({ onRefresh: _pull, refreshing: _pulling, ...props }) {
  // FlatList cannot change its number of columns once mounted.
  return <RuledList key={props.numColumns} {...props} />;
}

/** FlatList leaves the width of a column to its cells. */
export const cellWidth = (columns) => ({ width: `${100 / columns}%` });

/** FlatList counts rows. */
export const scrollIndexOf = (index, columns) => Math.floor(index / columns);
