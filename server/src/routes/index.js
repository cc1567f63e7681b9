// The whole HTTP API as one table. Express, the OpenAPI description and the tests all read it.
import { gatewayRoutes } from '../gateways/index.js';
import { authRoutes } from './authRoutes.js';
import { dealerRoutes } from './dealerRoutes.js';
import { dealershipRoutes } from './dealershipRoutes.js';
import { deletionRoutes } from './deletionRoutes.js';
import { memberTextRoutes } from './memberTextRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { operationsRoutes } from './operationsRoutes.js';
import { photoRoutes } from './photoRoutes.js';
import { staffListingRoutes } from './staffListingRoutes.js';
import { teamRoutes } from './teamRoutes.js';
import { threadRoutes } from './threadRoutes.js';

export const ROUTES = [
  ...dealerRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...notificationRoutes,
  ...memberTextRoutes,
  ...deletionRoutes,
  ...teamRoutes,
  ...dealershipRoutes,
  ...staffListingRoutes,
  ...threadRoutes,
  ...gatewayRoutes,
  ...operationsRoutes,
];
