// The list that recycles its rows, on a phone.
import { FlashList } from '@shopify/flash-list';

// Left on, FlashList hides rows that are added at the top.
const FOLLOW_THE_TOP = { disabled: true };

export default function VirtualList(props) {
  return <FlashList maintainVisibleContentPosition={FOLLOW_THE_TOP} {...props} />;
}

/** FlashList sizes its own columns. */
export const cellWidth = () => ({ width: '100%' });

/** What `scrollToIndex` takes for an item. FlashList counts items. */
export const scrollIndexOf = (index) => index;
