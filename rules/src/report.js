// The operator's report: its stages, and the days that it covers.
import { DAY } from './durations.js';
import { dayField, readFields } from './fields.js';
import { shiftMonth } from './months.js';

export const STAGE_LABELS = {
  texted: 'Texted',
  drafted: 'Drafted',
  published: 'Published',
  quoted: 'Quoted',
  accepted: 'Accepted',
  completed: 'Completed',
};

const RANGE_FIELDS = {
  from: { ...dayField('The first day'), required: true },
  to: { ...dayField('The last day'), required: true },
};

export const shiftDay = (day, by) =>
  new Date(Date.parse(day) + by * DAY).toISOString().slice(0, 10);

/** `count` days that end with `to`. */
export const recentDays = (to, count = 30) => ({ from: shiftDay(to, 1 - count), to });

export function usualRanges(today) {
  const month = today.slice(0, 7);
  return {
    '7 days': recentDays(today, 7),
    '30 days': recentDays(today),
    'This month': { from: `${month}-01`, to: today },
    'Last month': { from: `${shiftMonth(month, -1)}-01`, to: shiftDay(`${month}-01`, -1) },
  };
}

/** Reads a typed `{ from, to }`, both days included, into `{ values, errors }`. */
export function readRange(typed) {
  const { values, errors } = readFields(RANGE_FIELDS, typed);
  if (values.from > values.to) errors.to = 'The last day comes before the first';
  return { values, errors };
}
