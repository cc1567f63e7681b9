export { LONGEST_TEXT, readSellerText } from './old/readSellerText.js';
