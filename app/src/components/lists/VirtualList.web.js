// The list on the web, where FlashList draws every row once another screen covers it.
// A browser reports a row's resizing but not its moving, so FlatList's own record of where rows lie
// goes stale when one is added or removed. It is given their places from their heights instead.
import { createContext, useCallback, useContext, useState } from 'react';
import { FlatList, View } from 'react-native';

const A_FEW_ROWS_A_FRAME = {
  scrollEventThrottle: 16,
  updateCellsBatchingPeriod: 16,
  maxToRenderPerBatch: 2,
};
const FIRST_GUESS = 120;

/**
 * Works out where each row of a list lies from the heights that have been measured. A row goes by
 * its first item's key. One that was never shown counts as tall as the first that was.
 */
function createRowRuler() {
  const heights = new Map();
  let guess;
  let laidOut = null;

  function layOut(data, columns, keyOf) {
    const rows = [];
    for (let index = 0, offset = 0; index * columns < data.length; index += 1) {
      const length = heights.get(keyOf(data[index * columns])) ?? guess ?? FIRST_GUESS;
      rows.push({ index, offset, length });
      offset += length;
    }
    return { data, columns, rows };
  }

  return {
    note(key, height) {
      if (heights.get(key) === height) return;
      heights.set(key, height);
      guess ??= height;
      laidOut = null;
    },
    rowsOf(data, columns, keyOf) {
      if (laidOut?.data !== data || laidOut.columns !== columns)
        laidOut = layOut(data, columns, keyOf);
      return laidOut.rows;
    },
  };
}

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
