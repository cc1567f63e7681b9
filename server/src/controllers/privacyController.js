// A seller's right to be forgotten.
import { eraseSeller } from '../services/operations/eraseSeller.js';

export const erase = (context, { member, body }) => eraseSeller(context, member, body.phone);
