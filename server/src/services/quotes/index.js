// What other features may use of quotes.
export { withdrawQuotesOf } from './withdrawQuote.js';
