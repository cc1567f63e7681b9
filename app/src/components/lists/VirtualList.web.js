// The list on the web, where FlashList draws every row once another screen covers it.
import { FlatList } from 'react-native';

export default function VirtualList({ onRefresh: _pull, refreshing: _pulling, ...props }) {
  // FlatList cannot change its number of columns once mounted.
  return <FlatList key={props.numColumns} windowSize={7} tabIndex={0} {...props} />;
}

/** FlatList leaves the width of a column to its cells. */
export const cellWidth = (columns) => ({ width: `${100 / columns}%` });
