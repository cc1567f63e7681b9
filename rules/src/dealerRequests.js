// What a dealership writes down about a car, and what it can ask of the operator.
import { dollarsField, textField } from './fields.js';

export const MAX_NOTES_A_CAR = 20;

export const PROBLEM_REASONS = {
  not_as_described: 'The car is not as described',
  seller_unreachable: 'The seller cannot be reached',
  seller_withdrew: 'The seller will not sell',
  finance_or_title: 'Finance, write-off or ownership',
  other: 'Something else',
};

/** How a problem, or a request to withdraw a quote, ended. */
export const REQUEST_OUTCOMES = {
  resolved: 'Resolved',
  fell_through: 'The deal was called off',
  withdrawn: 'The quote was withdrawn',
  declined: 'The quote stands',
  too_late: 'The listing ended first',
};

export const NOTE_FIELD = { ...textField('Note', { maxLength: 280 }), required: true };

export const REQUEST_NOTE_FIELD = textField('Note', { maxLength: 500 });

export const COMPLETION_FIELDS = {
  pricePaid: dollarsField('Price paid'),
  stockNumber: textField('Stock number', { maxLength: 30 }),
};

export const QUOTE_LIMIT_FIELD = dollarsField('Quote limit');
