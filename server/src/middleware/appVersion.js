// Tells an app that is older than the operator allows to update. A caller that names no version passes.
import { Refusal } from '../utils/errors.js';
import { isOlderThan } from '../utils/versions.js';

// What a refused app needs to say where its update is, and to sign out.
const ALWAYS_OPEN = ['/health', '/operator', '/auth/logout'];

export const refuseOldApps =
  ({ MIN_APP_VERSION }) =>
  (request, _response, next) => {
    const isTooOld = isOlderThan(request.get('App-Version'), MIN_APP_VERSION);
    if (isTooOld && !ALWAYS_OPEN.includes(request.path)) throw new Refusal('update_required');
    next();
  };
