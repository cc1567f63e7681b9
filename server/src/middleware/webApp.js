// Serves the web build under /app/. Files with a hash in their name are cached for good.
import express from 'express';
import serveCompressed from 'express-static-gzip';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;

export function serveWebApp(folder) {
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, file) =>
        response.set(
          'Cache-Control',
          HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  // Any address without a file extension is a screen, which the app's own router draws.
  const serveScreen = (request, response, next) => {
    if (/\.\w+$/.test(request.path)) return next();
    request.url = '/index.html';
    return files(request, response, next);
  };
  return express.Router().use(files, serveScreen);
}
