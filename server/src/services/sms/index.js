// The entry point of sms.
export { retriesEndAt } from './downtime.js';
export { timeOfWriting } from './gatewayClock.js';
export { ANSWER_TIME, createSending, finishSending, handOver, sendWhenIdle } from './handOver.js';
export { takePace } from './pace.js';
export { findPlaceInLine, noteSentReport } from './sentReports.js';
export { listGatewayWarnings, listSetupWarnings, watchGateways } from './warnings.js';
