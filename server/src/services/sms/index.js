// What other features may use of the gateway.
export { retriesEndAt } from './downtime.js';
export { timeOfWriting } from './gatewayClock.js';
export { ANSWER_TIME, handOver, sendWhenIdle } from './handOver.js';
export { takePace } from './pace.js';
export { findPlaceInLine } from './sentReports.js';
export { listGatewayWarnings } from './warnings.js';
