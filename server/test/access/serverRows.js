// Who may call the routes about the running server.
import { ADMINS, STAFF } from './scene.js';

export const SERVER_ROWS = {
  'GET /staff/server': [STAFF],
  'POST /staff/server/release': [ADMINS],
};
