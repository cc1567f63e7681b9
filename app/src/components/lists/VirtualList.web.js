// The list on the web, where FlashList draws every row once another screen covers it.
import { FlatList, View } from 'react-native';

/** A covered list measures every row as nothing, which would lose the reader's place. */
function MeasuredWhileShown({ onLayout, style, children }) {
  const measure = (event) => event.nativeEvent.layout.width > 0 && onLayout(event);
  return (
    <View style={style} onLayout={measure}>
      {children}
    </View>
  );
}

export default function VirtualList({ onRefresh: _pull, refreshing: _pulling, ...props }) {
  // FlatList cannot change its number of columns once mounted.
  return (
    <FlatList
      key={props.numColumns}
      windowSize={7}
      tabIndex={0}
      CellRendererComponent={MeasuredWhileShown}
      {...props}
    />
  );
}

/** FlatList leaves the width of a column to its cells. */
export const cellWidth = (columns) => ({ width: `${100 / columns}%` });
