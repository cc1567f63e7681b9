// The entry point of dealerships.
export { changeDealershipStatus } from './changeStatus.js';
export {
  createDealership,
  editDealership,
  findDealership,
  listDealerships,
  viewDealership,
} from './dealerships.js';
export { importDealerships } from './importDealerships.js';
export { countAwaitedOwners, resendInvitations } from './resendInvitations.js';
