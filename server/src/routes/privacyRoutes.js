// What an admin calls for a seller who asks to be forgotten.
import { z } from 'zod';
import * as privacy from '../controllers/privacyController.js';
import { sender } from '../utils/schemas.js';

export const privacyRoutes = [
  {
    method: 'post',
    path: '/staff/sellers/erase',
    summary: "Erase a seller's contact, texts and pictures",
    access: 'administer',
    body: z.object({
      phone: sender.refine(
        (phone) => /^\+\d+$/.test(phone),
        'Enter a phone number, such as 0491 570 006',
      ),
    }),
    handler: privacy.erase,
  },
];
