// A seller's right to be forgotten.
import { presentHoldings } from '../presenters/privacyPresenter.js';
import { eraseSeller } from '../services/operations/eraseSeller.js';
import { findErased } from '../services/operations/findErased.js';
import { viewHoldings } from '../services/operations/sellerHoldings.js';

export const preview = async (context, { body }) =>
  presentHoldings(await viewHoldings(context, body.phone));

export const erase = (context, { member, body }) => eraseSeller(context, member, body);

export const checkHeld = (context, { member, body }) => findErased(context, member, body);
