// The whole HTTP API as one table. Express, the OpenAPI description and the tests all read it.
import { authRoutes } from './authRoutes.js';
import { dealerRoutes } from './dealerRoutes.js';
import { dealershipRoutes } from './dealershipRoutes.js';
import { photoRoutes } from './photoRoutes.js';
import { staffListingRoutes } from './staffListingRoutes.js';
import { systemRoutes } from './systemRoutes.js';

export const ROUTES = [
  ...dealerRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...dealershipRoutes,
  ...staffListingRoutes,
  ...systemRoutes,
];
