// The server's own state and description.
import { release, showHealth, showServer } from '../controllers/serverController.js';

let description;

// Loaded on first use, which keeps the generator out of the server's start.
async function describeOnce(_context, { request }) {
  const { describeApi } = await import('./describeApi.js');
  return (description ??= describeApi(request.app.locals.routes));
}

export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the database and the photo store answer and can be written to',
    access: 'public',
    handler: showHealth,
  },
  {
    method: 'get',
    path: '/staff/server',
    summary: "Warnings about the server itself, and a restore's hold",
    access: 'runIntake',
    handler: showServer,
  },
  {
    method: 'post',
    path: '/staff/server/release',
    summary: 'Let texts, mail and expiry go on after a restore',
    access: 'administer',
    handler: release,
  },
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'This description',
    access: 'public',
    handler: describeOnce,
  },
];
