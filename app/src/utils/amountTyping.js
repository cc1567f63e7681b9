// Adds thousands separators to an amount as it is typed, without changing what the typing meant.
// The separators are only ever shown: `typed` holds just the keys that the person pressed.
import { formatNumber } from '@dealer-car-buying/rules/formats';

const UNGROUPED = /^(\d+)(\.\d*)?$/;

/** Someone who types separators of their own sees exactly what they typed. */
export const showAmount = (typed) =>
  typed.replace(UNGROUPED, (_, whole, cents = '') => formatNumber(whole) + cents);

const withoutCommas = (text) => text.replaceAll(',', '');

/** The edit that turns `before` into `after`, if it only inserts or only removes. */
function findEdit(before, after) {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) start += 1;
  const kept = shortest - start;
  const tail = before.slice(before.length - kept);
  if (!after.endsWith(tail)) return null;
  return {
    head: before.slice(0, start),
    removed: before.slice(start, before.length - kept),
    added: after.slice(start, after.length - kept),
    tail,
  };
}

/** What has been typed once the field, which showed `typed`, is edited to read `text`. */
export function editAmount(typed, text) {
  const edit = UNGROUPED.test(typed) && findEdit(showAmount(typed), text);
  if (!edit) return text.replace(/^\s*\$\s*/, '');
  // Deleting a separator that we added takes the digit before it.
  const head = edit.removed === ',' ? edit.head.slice(0, -1) : edit.head;
  return withoutCommas(head) + edit.added + withoutCommas(edit.tail);
}
