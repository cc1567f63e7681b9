// Greetings and thanks, which change nothing in what a text says.
import { anyOf } from './wordList.js';

const COURTESY = new RegExp(
  `\\b${anyOf(`
    (?:hi|hello|hey)(?: there| guys| team| again)?, hiya, gday,
    (?:good |^)(?:morning|afternoon|evening),
    pleas+e+, pls, plz, plse, kindly, (?:many )?(?:thanks|thank you|thankyou|thank u|thanx|thx|thnx|
    tks|ty|ta|cheers)(?: heaps| a lot| so much| very much| again| guys| team)?,
    (?:kind |best |warm )?regards, mate, legend, champ, buddy, sorry, x+`)}\\b`,
  'g',
);

/** Lower-case words without their greetings and thanks. */
export const withoutCourtesy = (plain) => plain.replace(COURTESY, '').replace(/ +/g, ' ').trim();
