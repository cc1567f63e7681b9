// The server's own state.
export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the server is ready',
    access: 'public',
    handler: () => ({ status: 'ok' }),
  },
];
