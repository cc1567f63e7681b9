// What the gateways' webhooks have in common.
import { z } from 'zod';
import { storableText } from '../utils/schemas.js';

export const gatewayId = z.union(
  [storableText.min(1).max(200), z.int()],
  'Must be text or a number',
);

export const time = z.iso
  .datetime({ offset: true, error: 'Must be a time such as 2027-03-01T01:00:00Z' })
  .transform((typed) => Math.max(1, Date.parse(typed)));

/** A time that we cannot read must not cost us the text. */
export const timeIfReadable = time.optional().catch(undefined);

// Phones and carriers fill these in when the sender gives no subject.
const NO_SUBJECT = /^\W*(?:no ?subject|new message|multimedia message|mms)\W*$/i;

/** A picture message's words. Some phones put them, or repeat their start, in the subject. */
export function wordsOf(subject, body) {
  const [heading, text] = [subject, body].map((words) => words?.trim() ?? '');
  if (NO_SUBJECT.test(heading) || text.startsWith(heading.replace(/(?:\.{3}|…)$/, ''))) return text;
  return `${heading}\n${text}`.trim();
}

const isImage = ({ contentType }) => Number(/^image\//i.test(contentType));

/** The attachments other than a message's layout and words, with declared images first. */
export const picturesAmong = (attachments) =>
  attachments
    .filter(({ contentType }) => !/^(?:application\/smil|text\/(?:plain|html))/i.test(contentType))
    .sort((a, b) => isImage(b) - isImage(a));
