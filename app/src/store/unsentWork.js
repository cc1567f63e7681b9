// Keeps what staff have typed and not sent: replies, and edits to listings. Each record is stored
// by itself, so browser tabs do not overwrite each other, and a tab also keeps its own copy of what
// it wrote, so it reloads with that. The work outlives an ended sign-in, but not signing out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAnyOf } from '@reduxjs/toolkit';
import { tabStorage } from '../services/tabStorage';
import { unsentWorkRestored } from './events';
import { startListening } from './listeners';
import { selectMe, sessionStarted, tokenRestored } from './sessionSlice';
import { isSignOutKey } from './signOuts';

const PREFIX = 'unsent/';
const OWNER_KEY = `${PREFIX}owner`;

/** Where each slice holds its records. */
const RECORDS_IN = {
  listingEdits: (slice) => slice,
  unsentReplies: (slice) => slice.byPhone,
};
const SLICES = Object.keys(RECORDS_IN);

const prefixOf = (slice) => `${PREFIX}${slice}/`;

// One step at a time, so that a slow write cannot land after the removal that followed it.
let lastStep = Promise.resolve();
function inTurn(step) {
  // With storage full or refused, the work is still on screen, which is all that can be done.
  lastStep = lastStep.then(step).catch(() => {});
  return lastStep;
}

async function removeWhere(storage, isUnwanted) {
  const keys = (await storage.getAllKeys()).filter(isUnwanted);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

const isUnsentKey = (key) => key.startsWith(PREFIX);

async function storeRecord(key, before, after) {
  if (after) {
    const json = JSON.stringify(after);
    await Promise.all([tabStorage.setItem(key, json), AsyncStorage.setItem(key, json)]);
    return;
  }
  await tabStorage.removeItem(key);
  // Another tab may have stored its own work on this record since.
  if ((await AsyncStorage.getItem(key)) === JSON.stringify(before))
    await AsyncStorage.removeItem(key);
}

async function readRecords(storage, slice) {
  const prefix = prefixOf(slice);
  const records = {};
  for (const key of (await storage.getAllKeys()).filter((each) => each.startsWith(prefix))) {
    records[key.slice(prefix.length)] = JSON.parse(await storage.getItem(key));
  }
  return records;
}

/** Release 1.0.0 kept a whole slice in one entry, as redux-persist writes it. */
async function migrateWholeSlice(slice) {
  const oldKey = `persist:${slice}`;
  const stored = JSON.parse(await AsyncStorage.getItem(oldKey));
  if (!stored) return;
  const { _persist, ...parts } = stored;
  const parsed = Object.entries(parts).map(([name, json]) => [name, JSON.parse(json)]);
  for (const [id, record] of Object.entries(RECORDS_IN[slice](Object.fromEntries(parsed)) ?? {})) {
    await AsyncStorage.setItem(prefixOf(slice) + id, JSON.stringify(record));
  }
  await AsyncStorage.removeItem(oldKey);
}

async function readWorkOf(memberId) {
  for (const storage of [AsyncStorage, tabStorage]) {
    if ((await storage.getItem(OWNER_KEY)) !== memberId) await removeWhere(storage, isUnsentKey);
    await storage.setItem(OWNER_KEY, memberId);
  }
  const work = {};
  for (const slice of SLICES) {
    await migrateWholeSlice(slice);
    work[slice] = {
      ...(await readRecords(AsyncStorage, slice)),
      ...(await readRecords(tabStorage, slice)),
    };
  }
  return work;
}

/** Under this are the banners that each member has answered, so that none is offered twice. */
export const FLAG_PREFIX = 'answered/';

const outlastsSignOut = (key) => isSignOutKey(key) || key.startsWith(FLAG_PREFIX);

/** Empties the device's storage as a session ends. Only signing out takes the unsent work too. */
export const clearStorage = ({ isSignOut }) =>
  inTurn(async () => {
    await removeWhere(
      AsyncStorage,
      (key) => !outlastsSignOut(key) && (isSignOut || !isUnsentKey(key)),
    );
    // No owner is left once any tab has signed out.
    if (!(await AsyncStorage.getItem(OWNER_KEY))) await removeWhere(tabStorage, isUnsentKey);
  });

startListening({
  matcher: isAnyOf(tokenRestored, sessionStarted),
  effect: (_action, { dispatch, getState }) => {
    const { id } = selectMe(getState());
    inTurn(async () => {
      const work = await readWorkOf(id);
      if (selectMe(getState())?.id === id) dispatch(unsentWorkRestored(work));
    });
  },
});

startListening({
  predicate: (action, now, before) =>
    Boolean(selectMe(now)) &&
    !unsentWorkRestored.match(action) &&
    SLICES.some((slice) => now[slice] !== before[slice]),
  effect: (_action, { getState, getOriginalState }) => {
    for (const slice of SLICES) {
      const [before, after] = [getOriginalState(), getState()].map((state) =>
        RECORDS_IN[slice](state[slice]),
      );
      for (const id of Object.keys({ ...before, ...after })) {
        if (before[id] !== after[id])
          inTurn(() => storeRecord(prefixOf(slice) + id, before[id], after[id]));
      }
    }
  },
});
