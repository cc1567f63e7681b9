// Erasing a seller who asks to be forgotten. Phones go in bodies, which no proxy logs.
import { z } from 'zod';
import * as privacy from '../controllers/privacyController.js';
import { id, sender } from '../utils/schemas.js';

const MAX_HELD = 500;

const phone = sender.refine(
  (typed) => /^\+\d+$/.test(typed),
  'Enter a phone number, such as 0491 570 006',
);
const ids = z.array(id).max(MAX_HELD).default([]);

export const privacyRoutes = [
  {
    method: 'post',
    path: '/staff/sellers/erasure-preview',
    summary: 'What is held on a seller, and what stands in the way of erasing it',
    access: 'administer',
    body: z.object({ phone }),
    handler: privacy.preview,
  },
  {
    method: 'post',
    path: '/staff/sellers/erase',
    summary: "Erase a seller's contact, texts and pictures",
    access: 'administer',
    body: z.object({ phone, version: z.string().optional() }),
    handler: privacy.erase,
  },
  {
    method: 'post',
    path: '/me/erased',
    summary:
      "Which of the listings, texts and typed phone that a device holds were an erased seller's",
    access: 'useAccount',
    body: z.object({ listingIds: ids, messageIds: ids, phone: z.string().max(200).optional() }),
    handler: privacy.checkHeld,
  },
];
