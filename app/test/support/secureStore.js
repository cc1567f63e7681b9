// Stands in for expo-secure-store, which rejects when the keychain or the keystore fails.
const secrets = new Map();
let isFailing = false;

export const setSecureStoreFailing = (value) => void (isFailing = value);

export function resetSecureStore() {
  secrets.clear();
  isFailing = false;
}

const unlessFailing =
  (work) =>
  async (...given) => {
    if (isFailing) throw Error('User interaction is not allowed');
    return work(...given);
  };

export const expoSecureStore = {
  getItemAsync: unlessFailing((key) => secrets.get(key) ?? null),
  setItemAsync: unlessFailing((key, value) => void secrets.set(key, value)),
  deleteItemAsync: unlessFailing((key) => void secrets.delete(key)),
};
