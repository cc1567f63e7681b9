// Reads the state that a car is registered in. It is never inferred from a plate or a city.
import { STATE_CODES } from '../../states.js';
import { anyOf, fewWords, phrase } from '../phrases.js';

const SPELLINGS = {
  NSW: 'nsw, n s w, new south w[a-z]{2,5}s, newsouthwales, nws',
  VIC: 'vic, v i c, victorian?, vict, vicco, vicotria, victora, victroia, vitoria',
  QLD: 'qld, q l d, q ?land, queens land, qu?ee?n{1,2}s?lan?d, quensland, qsld, qlnd',
  WA: 'wa, w a, west(?:er?n)? (?:aus[a-z]{0,8}|oz)',
  SA: 'sa, s a, (?:south|sth) (?:aus[a-z]{0,8}|oz)',
  TAS: 'tas, t a s, tass?ie, tassy, tazz?ie, ta[sz]manian?',
  ACT: 'act, a c t, aust[a-z]{0,7} capital territory',
  NT: 'nt, n t, (?:northern|nthn|nth|north) terr?[a-z]{0,7}',
};

const STATE = phrase(
  'the name of a state',
  STATE_CODES.map((code) => `(?<${code}>${anyOf(SPELLINGS[code])})`).join(', '),
  ['NSW', 'south australia', 'tassie', 'qeensland'],
);
const ONLY_STATE = new RegExp(`^${STATE.regexp.source}$`);

const LABEL = phrase(
  'a label before the state',
  `(?:registered|regod|regoed|regd|rego|reg|registration|plates?|plated|state)(?: is| are| its| should be)?(?: in| from| with)?(?: the)?$`,
  ['registered in the'],
);
const LABEL_AFTER = phrase(
  'a label after the state',
  `^(?:rego|regod|reg|registered|registration|plates?|plated)`,
  ['plates'],
);
const ELSEWHERE = phrase(
  'words that make a state somewhere else',
  `(?:live|living|moved|moving|move|going|bought|was|not|im|am|based|located|to|holiday|work)${fewWords(2)}$`,
  ['moving to', 'I live in'],
);

export const isStateWord = (plain) => ONLY_STATE.test(plain);

/** Each unclaimed name of a state, as its span with its `code`. */
export const statesIn = (message) =>
  message
    .find(STATE)
    .map((span) => ({ ...span, code: STATE_CODES.find((code) => span.groups[code]) }));

export function readState(message, { expects, question }) {
  const states = statesIn(message)
    .slice(0, 6)
    .map((span) => {
      const isBesidePlate = [span.from - 1, span.to].some(
        (at) => message.words[at]?.role === 'plate',
      );
      const before = message.before(span);
      const isLabelled = LABEL.isIn(before) || LABEL_AFTER.isIn(message.after(span));
      const isVerb = message.typedOf(span) === 'act' && message.continues(span.to);
      const isAnswer = (expects('state') || question === 'confirm') && !isVerb;
      const isElsewhere = ELSEWHERE.isIn(before) && !/\b(?:rego|regod|registered)\b/.test(before);
      return { span, isSure: isLabelled || isBesidePlate, isAnswer, isElsewhere };
    });
  const here = states.filter(({ isElsewhere }) => !isElsewhere);
  const sure = here.filter(({ isSure }) => isSure);
  const meant = sure.length ? sure : here.filter(({ isAnswer }) => isAnswer);
  for (const { span } of meant) message.claim(span, 'state');
  for (const { span } of states) if (meant.length) message.claim(span, 'smallTalk');
  return meant.map(({ span }) => ({ name: 'state', value: span.code, span }));
}
