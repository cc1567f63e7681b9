// How soon an outbound text should go, and what staff are told became of it.

/** The outbox sends lower numbers first. */
export const URGENCY = { deal: 0, answer: 1, news: 2, menu: 3, nudge: 4 };

const URGENCY_BY_KIND = {
  stopped: URGENCY.deal,
  question: URGENCY.answer,
  reply: URGENCY.answer,
  staff: URGENCY.answer,
  menu: URGENCY.menu,
  nudge: URGENCY.nudge,
  reminder: URGENCY.nudge,
};

export const urgencyOfKind = (kind) => URGENCY_BY_KIND[kind] ?? URGENCY.news;

export const TEXT_STATUS_LABELS = {
  received: 'Received',
  queued: 'Waiting to send',
  on_phone: 'Waiting on the gateway phone',
  sent: 'Sent',
  delivered: 'Delivered',
  unknown: 'May not have been sent',
  failed: 'Not delivered',
  cancelled: 'Cancelled',
  not_sent: 'Not sent: shown here only',
};

/** A stored text's status as staff see it. `sent` is stored for any text that has left the outbox. */
export function shownStatus({ direction, status, attempts, unconfirmed }) {
  if (direction === 'in') return 'received';
  if (status !== 'sent') return status;
  if (!attempts) return 'not_sent';
  return ['on_phone', 'unknown'].includes(unconfirmed) ? unconfirmed : 'sent';
}

/** Whether a text may have reached its phone, which can happen before the gateway answers us. */
export const wentOut = ({ status, copies }) =>
  status === 'sent' || status === 'delivered' || (status === 'queued' && copies > 0);

export const canSendAgain = (status) => status === 'failed' || status === 'unknown';
