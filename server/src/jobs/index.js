// Every background job. Each is safe to run in several processes at once.
import { HOUR, SECOND } from '@dealer-car-buying/rules/durations';
import { answerResetRequests, forgetExpired } from '../services/accounts/index.js';
import { forgetOldActions } from '../services/actions.js';
import {
  clearEndedFromNew,
  expireDueListings,
  forgetOldRoutings,
} from '../services/listings/index.js';
import { sendDueMail } from '../services/mail/index.js';
import { forgetOldMobileCodes, sendMemberTexts } from '../services/memberTexts/index.js';
import {
  forgetOldAnnouncements,
  mailMissedNotifications,
  textMissedNotifications,
} from '../services/notifications/index.js';
import {
  copyJournal,
  eraseDormantSellers,
  finishErasures,
  forgetRequestCounts,
  shareRequestCounts,
} from '../services/operations/index.js';
import { remindOfClosing, remindOfDeals } from '../services/quotes/index.js';
import {
  forgetExpectedMessages,
  readStoredPictureMessages,
  readStoredTexts,
  reportLostPictureMessage,
  runCarTimers,
  sendDueMenus,
  sendDueReminders,
  sendQueuedTexts,
} from '../services/sellers/index.js';
import { watchGateways } from '../services/sms/index.js';

export const JOBS = [
  { name: 'watch the gateway', everyMs: 5 * SECOND, runsWhileHeld: true, run: watchGateways },
  {
    name: 'report lost pictures',
    everyMs: SECOND,
    wakeOn: ['inbox'],
    run: reportLostPictureMessage,
  },
  {
    name: 'read picture messages',
    everyMs: SECOND,
    wakeOn: ['inbox'],
    runsWhileHeld: true,
    run: readStoredPictureMessages,
  },
  {
    name: 'read texts',
    everyMs: SECOND,
    wakeOn: ['inbox'],
    runsWhileHeld: true,
    run: readStoredTexts,
  },
  { name: 'send menus', everyMs: SECOND / 2, wakeOn: ['menu'], run: sendDueMenus },
  { name: 'follow up sellers', everyMs: SECOND, run: runCarTimers },
  { name: 'send reminders', everyMs: SECOND, run: sendDueReminders },
  { name: 'send texts', everyMs: SECOND, wakeOn: ['outbox'], run: sendQueuedTexts },
  { name: 'expire listings', everyMs: SECOND, run: expireDueListings },
  {
    name: 'clear ended listings from New',
    everyMs: SECOND,
    runsWhileHeld: true,
    run: clearEndedFromNew,
  },
  { name: 'remind of closing cars', everyMs: SECOND, run: remindOfClosing },
  { name: 'remind of deals', everyMs: SECOND, run: remindOfDeals },
  { name: 'forget expected pictures', everyMs: HOUR, run: forgetExpectedMessages },
  {
    name: 'remove abandoned uploads',
    everyMs: HOUR,
    runsWhileHeld: true,
    run: ({ spool }) => spool.removeAbandoned(),
  },
  { name: 'forget old routings', everyMs: HOUR, run: forgetOldRoutings },
  { name: 'answer reset requests', everyMs: SECOND, run: answerResetRequests },
  { name: 'mail missed notifications', everyMs: SECOND, run: mailMissedNotifications },
  { name: 'send mail', everyMs: SECOND, wakeOn: ['mail'], run: sendDueMail },
  { name: 'text missed notifications', everyMs: SECOND, run: textMissedNotifications },
  { name: 'send texts to dealers', everyMs: SECOND, wakeOn: ['memberTexts'], run: sendMemberTexts },
  { name: 'forget codes for mobiles', everyMs: HOUR, run: forgetOldMobileCodes },
  { name: 'forget old announcements', everyMs: HOUR, run: forgetOldAnnouncements },
  { name: 'forget expired codes and limits', everyMs: HOUR, run: forgetExpired },
  { name: 'forget old actions', everyMs: HOUR, run: forgetOldActions },
  { name: 'share request counts', everyMs: SECOND, runsWhileHeld: true, run: shareRequestCounts },
  { name: 'forget request counts', everyMs: HOUR, runsWhileHeld: true, run: forgetRequestCounts },
  { name: 'erase dormant sellers', everyMs: HOUR, run: eraseDormantSellers },
  { name: 'copy the journal', everyMs: SECOND, runsWhileHeld: true, run: copyJournal },
  { name: 'finish erasures', everyMs: 10 * SECOND, runsWhileHeld: true, run: finishErasures },
];
