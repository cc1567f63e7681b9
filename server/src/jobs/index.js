// Every background job. Each is safe to run in several processes at once.
import { HOUR, SECOND } from '@dealer-car-buying/rules/durations';
import { answerResetRequests } from '../services/accounts/passwords.js';
import { forgetExpired } from '../services/accounts/sessions.js';
import { forgetOldActions } from '../services/actions.js';
import { clearEndedFromNew } from '../services/listings/clearEndedFromNew.js';
import { expireDueListings } from '../services/listings/expireListings.js';
import { forgetOldRoutings } from '../services/listings/forgetOldRoutings.js';
import { sendDueMail } from '../services/mail/outbox.js';
import { forgetOldMobileCodes } from '../services/memberTexts/mobiles.js';
import { sendMemberTexts } from '../services/memberTexts/outbox.js';
import { forgetOldAnnouncements } from '../services/notifications/announce.js';
import {
  mailMissedNotifications,
  textMissedNotifications,
} from '../services/notifications/fallback.js';
import { eraseDormantSellers, finishErasures } from '../services/operations/eraseSeller.js';
import { copyJournal } from '../services/operations/journal.js';
import { forgetRequestCounts, shareRequestCounts } from '../services/operations/requestRates.js';
import { remindOfClosing, remindOfDeals } from '../services/quotes/reminders.js';
import { runCarTimers } from '../services/sellers/carTimers.js';
import {
  forgetExpectedMessages,
  reportLostPictureMessage,
} from '../services/sellers/lostPictures.js';
import { sendDueMenus, sendDueReminders } from '../services/sellers/menus.js';
import { sendQueuedTexts } from '../services/sellers/outbox.js';
import { readStoredPictureMessages, readStoredTexts } from '../services/sellers/readTexts.js';
import { watchGateways } from '../services/sms/warnings.js';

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
