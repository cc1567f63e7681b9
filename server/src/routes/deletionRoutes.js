// Deleting an account at its member's request, as the app stores require.
import * as deletion from '../controllers/deletionController.js';
import { idParams } from '../utils/schemas.js';

export const deletionRoutes = [
  {
    method: 'put',
    path: '/me/deletion-request',
    summary: 'Ask for this account to be deleted',
    access: 'useAccount',
    handler: deletion.ask,
  },
  {
    method: 'delete',
    path: '/me/deletion-request',
    summary: 'Take that request back',
    access: 'useAccount',
    handler: deletion.takeBack,
  },
  {
    method: 'get',
    path: '/staff/deletion-requests',
    summary: 'The members who have asked to be deleted, oldest first',
    access: 'administer',
    handler: deletion.list,
  },
  {
    method: 'post',
    path: '/staff/deletion-requests/:id/complete',
    summary: 'Delete the account of a member who asked. Their name stays in history',
    access: 'administer',
    params: idParams,
    handler: deletion.complete,
  },
];
