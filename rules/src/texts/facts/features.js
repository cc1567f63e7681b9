// Reads a car's body type, transmission, fuel and colour.
import { capitalise } from '../../formats.js';
import { findBodyType, findFuel, findTransmission } from '../../vehicles.js';
import { phrase, wordSet } from '../phrases.js';
import { isCarTalk, isGlue } from '../words/everydayWords.js';

function bodyTypeOf(plain) {
  if (/tray|chassis/.test(plain)) return 'Cab Chassis';
  if (/cab(?!rio)|ute|pick|tub/.test(plain)) return 'Ute';
  if (/hatch|lift/.test(plain)) return 'Hatch';
  if (/4|four/.test(plain)) return 'SUV';
  if (/coupe/.test(plain)) return 'Coupe';
  if (/wag/.test(plain)) return 'Wagon';
  if (/cabrio|soft|vert/.test(plain)) return 'Convertible';
  return findBodyType(plain) ?? (plain.startsWith('s') ? 'Sedan' : 'People Mover');
}

function fuelOf(plain) {
  if (plain.endsWith('gas')) return findFuel('lpg');
  if (plain.includes('hybrid') || plain.startsWith('plug'))
    return findFuel(plain.startsWith('plug') ? 'phev' : 'hybrid');
  return findFuel(plain) ?? findFuel('diesel');
}

const CAB = '(?:dual|duel|double|twin|single|extra|space|king|crew|super) ?cab';
const FEATURES = {
  bodyType: {
    pattern: phrase(
      'a body type',
      `(?:${CAB} )?(?:cab chassis|tray ?(?:back|top)|tray)(?: ute)?, ${CAB}(?: ute)?, ute, utility, pick ?up(?= ute| truck|$)(?<!for pick ?up), sedan, seden, sadan, saloon, hatch(?: ?back)?, lift ?back,
      (?:station |sports? ?)?wagg?on, suv, van, (?:fastback )?coupe, convertible, cabrio(?:let)?, soft ?top, roadster, people ?mover, light truck, bus, ^(?:its an? )?(?:4wd|4x4|four wheel drive)$`,
      ['dual cab ute', 'hatchback', 'station wagon'],
    ),
    valueOf: bodyTypeOf,
  },
  transmission: {
    pattern: phrase(
      'a transmission',
      `(?:[4-9] ?(?:speed|spd|sp) )?(?:auto|automatic|cvt|dsg|(?<!owners )manual|manuel)(?: transmission| trans| gearbox)?`,
      ['6 speed manual', 'auto'],
    ),
    valueOf: (plain) => findTransmission(/manu/.test(plain) ? 'manual' : 'auto'),
  },
  fuel: {
    pattern: phrase(
      'a fuel',
      `(?:turbo ?)?(?:diesel|deisel|desiel), plug in(?: hybrid)?, phev, (?:petrol )?hybrid, petrol, unleaded, lpg, dedicated gas, electric(?! (?:windows?|seats?|brakes?|mirrors?|tailgate|sunroof|blue))`,
      ['turbo diesel', 'plug in hybrid'],
    ),
    valueOf: fuelOf,
  },
  colour: {
    pattern: phrase(
      'a colour',
      `(?:(?:dark|light|metallic|pearl|navy|gunmetal) )?(?:white|black|silver|grey|gray|blue|red|green|yellow|orange|gold|brown|beige|maroon|purple|bronze|charcoal|burgundy|champagne)(?! (?:slip|book|leather|interior|seats|trim|wheels|rims|smoke|light))(?: in colou?r| colou?r)?`,
      ['dark blue', 'white in colour'],
    ),
    valueOf: (plain) => capitalise(plain.replace(/(?: in)? colou?r$/, '').replace('gray', 'grey')),
  },
};

/** Words that may stand around a feature without changing the subject. */
const FRAME = wordSet('colour color body type sell selling door 2 3 4 5 old little not');

const ANY_FEATURE = new RegExp(
  `^(?:${Object.values(FEATURES)
    .map(({ pattern }) => pattern.regexp.source)
    .join('|')})$`,
);
export const isFeatureWord = (plain) =>
  ANY_FEATURE.test(plain) ||
  /^(?:dual|duel|single|crew|twin|king|space|super|cab|station|speed)$/.test(plain);

/** Each counts beside the car's name or in a clause that says no more, but not in "a dent on the hatch". */
export function readFeatures(message, { asksFor, facts }) {
  const findings = Object.entries(FEATURES).flatMap(([name, { pattern, valueOf }]) =>
    message
      .find(pattern)
      .slice(0, 3)
      .map((span) => ({ name, value: valueOf(span.plain), span })),
  );
  const isFeatureAt = (at) => findings.some(({ span }) => at >= span.from && at < span.to);
  const describesCar = ({ span }) => {
    const before = message.before(span);
    if (/\b(?:not|isnt|new|bigger|buying|getting|on|with|has)(?: an?| the)?$/.test(before))
      return false;
    const piece = message.pieceAround(span);
    const isFrame = ({ plain }, index) =>
      isFeatureAt(piece.from + index) ||
      isGlue(plain) ||
      FRAME.has(plain) ||
      (asksFor('model') && (isCarTalk(plain) || /^\d$/.test(plain)));
    return message.isBeside(span, 'vehicle') || message.wordsIn(piece).every(isFrame);
  };
  // A ute is a four-wheel drive too, so that says SUV only when the body is all that we asked for.
  const isBodyAsked = asksFor('bodyType') && facts.model && !facts.bodyType;
  const isOnlyDriveType = ({ value, span }) =>
    value === 'SUV' && span.plain !== 'suv' && !isBodyAsked;
  const meant = findings.filter((each) => describesCar(each) && !isOnlyDriveType(each));
  // In "a hatch, not a sedan", the denial is accounted for too.
  for (const { span } of meant.length ? findings : []) {
    const denial = /\bnot(?: an?)?$/.exec(message.before(span));
    if (denial)
      message.claim({ from: span.from - denial[0].split(' ').length, to: span.to }, 'fact');
  }
  for (const { span } of meant) message.claim(span, 'fact');
  return meant;
}
