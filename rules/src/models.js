// Looks up the models sold in Australia, by any spelling of their names.
import { BADGES, MODELS } from './data/modelTable.js';
import { spellingKey, spellingLookup } from './typed.js';

const modelsByKey = new Map();
for (const [make, byBodies] of Object.entries(MODELS)) {
  for (const [bodies, list] of Object.entries(byBodies)) {
    for (const names of list.split(', ').map((entry) => entry.split('/'))) {
      const entry = { make, model: names[0], bodyTypes: bodies.split(', ') };
      for (const key of names.map(spellingKey)) {
        modelsByKey.set(key, [...(modelsByKey.get(key) ?? []), entry]);
      }
    }
  }
}

/** Every model's name and nickname, as `spellingKey` gives it. */
export const MODEL_KEYS = [...modelsByKey.keys()];

// These makes name a car by its family and engine: 320i, C200, RX350.
const CODE_NAMES = {
  BMW: /^m?(?<family>[1-8])\d\d(?<suffix>[cst]?i|d|e|is)?$/,
  'Mercedes-Benz': /^(?<family>[a-z]{1,3})\d{2,3}(?<suffix>[dek])?$/,
  Lexus: /^(?<family>[a-z]{2})\d{3}(?<suffix>[dhtl])?$/,
};

const listedModel = (key, make) =>
  modelsByKey.get(key)?.find((each) => !make || each.make === make);

function codeNamedModel(key, make) {
  const { family, suffix = '' } = CODE_NAMES[make]?.exec(key)?.groups ?? {};
  const names = family ? [family, `${family}series`, `${family}class`] : [];
  const listed = names.map((name) => listedModel(name, make)).find(Boolean);
  const model = key.slice(0, key.length - suffix.length).toUpperCase() + suffix;
  return listed && { ...listed, model };
}

/** `{ make, model, bodyTypes }` for a model's `spellingKey`, within a make if one is given. */
export const modelOfKey = (key, make) => listedModel(key, make) ?? codeNamedModel(key, make);

/** The bodies that a model came in, or none if the model is not listed. */
export const bodyTypesOf = (make, model) => modelOfKey(spellingKey(model), make)?.bodyTypes ?? [];

/** The maker's spelling of a trim level, or undefined. */
export const findBadge = spellingLookup(BADGES.trim().split(/,\s+/));
