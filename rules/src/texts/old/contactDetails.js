// Phone numbers, email addresses and links are full of digits and letters that mean nothing to us.

const PHONE = /(?<![\d,])(?:(?:\+?61 ?|\(?0)[2-478]\)?(?:[ .-]?\d){8}|1[38]00(?: ?\d){6})(?!\d)/g;
const ADDRESS = /^(?:https?:|www\.)|.@.|\.(?:com|net|org)\b/i;

/** Stands in for a contact detail, as a word that no rule takes for an answer. */
export const CONTACT = 'contact';

/** The text with each phone number, email address and link replaced by CONTACT. */
export const maskContactDetails = (tidy) =>
  tidy.replace(PHONE, CONTACT).replace(/\S+/g, (word) => (ADDRESS.test(word) ? CONTACT : word));
