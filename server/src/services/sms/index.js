// What other features may use of the gateway.
export { retriesEndAt } from './downtime.js';
export { timeOfWriting } from './gatewayClock.js';
export { ANSWER_TIME, handOver } from './handOver.js';
export { takePace } from './pace.js';
export { pictureWay } from './pictureWay.js';
export { sendWhenIdle } from './sendWhenIdle.js';
export { findPlaceInLine } from './sentReports.js';
export { listGatewayWarnings } from './warnings.js';
