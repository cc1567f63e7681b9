// The queues of Intake, and how often its screens ask the server in case an event was missed.
import { SECOND } from '@dealer-car-buying/rules/durations';

export const QUEUES = {
  choice: {
    label: 'Choice waiting',
    tone: 'green',
    whenEmpty: 'A seller who texts the number of an offer shows here.',
  },
  reply: {
    label: 'Needs you',
    tone: 'amber',
    whenEmpty: 'Threads that need a person show here.',
  },
  waiting: {
    label: 'Waiting on seller',
    tone: 'grey',
    whenEmpty: 'Sellers who have been asked something show here.',
  },
  all: { label: 'All' },
};

export const SAFETY_POLL = { pollingInterval: 30 * SECOND };
