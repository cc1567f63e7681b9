// The web app is served by its own server.
export const SERVER_URL = window.location.origin;
