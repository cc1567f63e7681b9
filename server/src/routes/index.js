// The whole HTTP API as one table. Express, the OpenAPI description and the tests all read it.
import { gatewayRoutes } from '../gateways/index.js';
import { actionRoutes } from './actionRoutes.js';
import { authRoutes } from './authRoutes.js';
import { dealerRoutes } from './dealerRoutes.js';
import { dealershipRoutes } from './dealershipRoutes.js';
import { deliveryRoutes } from './deliveryRoutes.js';
import { deletionRoutes } from './deletionRoutes.js';
import { memberTextRoutes } from './memberTextRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { photoRoutes } from './photoRoutes.js';
import { placeRoutes } from './placeRoutes.js';
import { privacyRoutes } from './privacyRoutes.js';
import { reportRoutes } from './reportRoutes.js';
import { staffListingRoutes } from './staffListingRoutes.js';
import { systemRoutes } from './systemRoutes.js';
import { teamRoutes } from './teamRoutes.js';
import { threadRoutes } from './threadRoutes.js';

export const ROUTES = [
  ...dealerRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...actionRoutes,
  ...notificationRoutes,
  ...memberTextRoutes,
  ...deletionRoutes,
  ...teamRoutes,
  ...dealershipRoutes,
  ...staffListingRoutes,
  ...placeRoutes,
  ...threadRoutes,
  ...deliveryRoutes,
  ...gatewayRoutes,
  ...privacyRoutes,
  ...reportRoutes,
  ...systemRoutes,
];
