// Only Android lets a closed app hold a connection.
export const stayConnected = null;
