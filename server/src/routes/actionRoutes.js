// What an app calls when the reply to an action never came.
import { z } from 'zod';
import { actionId, settle } from '../controllers/actionController.js';

export const actionRoutes = [
  {
    method: 'post',
    path: '/me/actions/:id/settle',
    summary: 'Whether the call with this Action-Id was saved. If it was not, it now never will be',
    access: 'useAccount',
    params: z.object({ id: actionId }),
    handler: settle,
  },
];
