// Where a phone finds its server. The default suits a simulator beside a server on its default port.
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000').replace(
  /\/{1,9}$/,
  '',
);
