// The consent in a text, in the shape that dealers' replies still read.
import { readText } from './readText.js';

export const readSellerText = (text) => ({ intent: readText(text).consent });
