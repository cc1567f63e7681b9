// The look-up behind the editor's suburb field.
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { z } from 'zod';
import * as places from '../controllers/placeController.js';
import { searchText } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

export const placeRoutes = routesWith({ access: 'runIntake' }, [
  {
    method: 'get',
    path: '/staff/places',
    summary: 'Suburbs and towns that fit what has been typed',
    query: z.object({ q: searchText, state: z.enum(STATE_CODES).optional() }),
    handler: places.suggest,
  },
]);
