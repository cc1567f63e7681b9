// Staff's remedies for a text that failed, or that may not have gone.
import * as delivery from '../controllers/deliveryController.js';
import { idParams } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

export const deliveryRoutes = routesWith(
  { method: 'post', access: 'runIntake', params: idParams },
  [
    {
      path: '/staff/texts/:id/send-again',
      summary: 'Queue a copy of a text that failed, or whose outcome is unknown',
      handler: delivery.sendAgain,
    },
    {
      path: '/staff/texts/:id/confirm',
      summary: 'Say that a text whose outcome is unknown did arrive',
      handler: delivery.confirm,
    },
  ],
);
