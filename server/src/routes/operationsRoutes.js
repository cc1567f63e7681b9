// Erasing a seller, the operator's report, and the server's own state and description.
import { z } from 'zod';
import * as operations from '../controllers/operationsController.js';
import { id, sender } from '../utils/schemas.js';

const MAX_IDS = 500;

const phone = sender.refine(
  (typed) => /^\+\d+$/.test(typed),
  'Enter a phone number, such as 0491 570 006',
);
const ids = z.array(id).max(MAX_IDS).default([]);

const day = z.string().max(40).optional().describe("A day on Sydney's clock, such as 2027-03-14");

let description;

// Loaded on first use, which keeps the generator out of the server's start.
async function describeOnce(_context, { request }) {
  const { describeApi } = await import('./describeApi.js');
  return (description ??= describeApi(request.app.locals.routes));
}

export const operationsRoutes = [
  // A seller's phone goes in the body, since proxies log paths.
  {
    method: 'post',
    path: '/staff/sellers/erasure-preview',
    summary: 'What is held on a seller, and what stands in the way of erasing it',
    access: 'administer',
    body: z.object({ phone }),
    handler: operations.previewErasure,
  },
  {
    method: 'post',
    path: '/staff/sellers/erase',
    summary: "Erase a seller's contact, texts and pictures",
    access: 'administer',
    body: z.object({ phone, version: z.string().optional() }),
    handler: operations.erase,
  },
  {
    method: 'post',
    path: '/me/erased',
    summary:
      "Which of the listings, texts and typed phone that a device holds were an erased seller's",
    access: 'useAccount',
    body: z.object({ listingIds: ids, messageIds: ids, phone: z.string().max(200).optional() }),
    handler: operations.checkErased,
  },
  {
    method: 'get',
    path: '/staff/report',
    summary: 'How far cars got, and cars against dealerships, by default over the last 30 days',
    access: 'administer',
    query: z.object({ from: day, to: day }),
    handler: operations.showReport,
  },
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the database and the photo store answer and can be written to',
    access: 'public',
    handler: operations.showHealth,
  },
  {
    method: 'get',
    path: '/staff/server',
    summary: "Warnings about the server itself, and a restore's hold",
    access: 'runIntake',
    handler: operations.showServer,
  },
  {
    method: 'post',
    path: '/staff/server/release',
    summary: 'Let texts, mail and expiry go on after a restore',
    access: 'administer',
    handler: operations.release,
  },
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'This description',
    access: 'public',
    handler: describeOnce,
  },
];
