// How mail and texts differ as ways to reach a closed app. `reach` gives a member's recipient, if they
// have one: what it `wants`, when it is quiet, the limits on its digests, and how to queue a message.
import { DAY, HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { choicesTexting } from '@dealer-car-buying/rules/memberTexts';
import { nextWakingTime } from '@dealer-car-buying/rules/menuTiming';
import { isNewCar } from '@dealer-car-buying/rules/notifications';
import * as MemberMobile from '../../models/MemberMobile.js';
import { notificationMail, queueMail } from '../mail/index.js';
import { notificationText, queueAlert } from '../memberTexts/index.js';
import { isHiddenBy, savedFilterOf } from './filters.js';

const MAIL_DIGEST_GAP = 15 * MINUTE;
const TEXT_DIGEST_GAP = HOUR;

export const BY_MAIL = {
  due: 'mailDueAt',
  isOn: ({ mailer }) => Boolean(mailer),
  reach: (tx, member) => ({
    wants: () => true,
    quietUntil: () => null,
    digestLimits: (noun) => [
      { key: `${noun} digest:${member.id}`, max: 1, windowMs: MAIL_DIGEST_GAP },
    ],
    queue: ({ notifications, noun }) =>
      queueMail(tx, member, {
        ...notificationMail(tx, member, notifications, noun),
        isDigest: noun ? 1 : 0,
        expiresAt: tx.clock.now() + DAY,
      }),
  }),
};

export const BY_TEXT = {
  due: 'textDueAt',
  isOn: ({ sms }) => !sms.isLocal,
  async reach(tx, member) {
    const mobile = await MemberMobile.find(tx.db, member.id);
    if (!mobile || mobile.isStopped) return null;
    const { SMS_QUIET_HOURS: quietHours, DEALER_TEXTS_PER_DAY: dailyCap } = tx.settings;
    const now = tx.clock.now();
    const wakesAt = nextWakingTime(now, mobile.state, quietHours);

    return {
      // Texts cost money and attention, so they obey a filter even if it does not limit alerts.
      wants: (notification) =>
        choicesTexting(notification.kind).includes(mobile.choice) &&
        !(isNewCar(notification) && isHiddenBy(savedFilterOf(member), notification)),
      quietUntil: ({ isWin }) => (!isWin && wakesAt > now ? wakesAt : null),
      digestLimits: (noun) => [
        { key: `${noun} text:${member.id}`, max: 1, windowMs: TEXT_DIGEST_GAP },
        { key: `texts a day:${member.id}`, max: dailyCap, windowMs: DAY },
      ],
      queue: ({ notifications, noun }) =>
        queueAlert(tx, {
          memberId: member.id,
          phone: mobile.phone,
          body: notificationText(tx, notifications, noun),
          isDigest: noun ? 1 : 0,
          // A digest that a busy gateway has held until the next is due is no longer news.
          lifetime: noun ? TEXT_DIGEST_GAP : DAY,
        }),
    };
  },
};
