// Reports crashes to Crashlytics with the member's id and nothing personal. It never throws.
import { TurboModuleRegistry } from 'react-native';

const STACK_FRAME = /^\s+at /;

/** A message can quote a seller's name, which no pattern would find, so the whole of it goes. */
function withoutPersonalData(thrown) {
  const kind = thrown instanceof Error ? thrown.name : `Thrown ${typeof thrown}`;
  const frames = String(thrown?.stack ?? '')
    .replace(thrown?.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));

  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') });
}

let firebase = null;

async function silently(send) {
  try {
    if (firebase) await send(firebase, firebase.getCrashlytics());
  } catch {
    // A report that cannot be sent must not become a second fault.
  }
}

export const reportCrash = (error) =>
  silently(({ recordError }, crashlytics) => recordError(crashlytics, withoutPersonalData(error)));

export const setCrashMember = (memberId) =>
  silently(({ setUserId }, crashlytics) => setUserId(crashlytics, memberId ?? ''));

/** Only a build made with Firebase's files has its native code, and loading it without is fatal. */
export function startCrashReports() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  firebase = require('@react-native-firebase/crashlytics');

  silently((_, crashlytics) => {
    // Debug builds collect nothing, and their developer needs the whole message.
    if (!crashlytics.isCrashlyticsCollectionEnabled) return;
    // Crashlytics has just installed its own handler, which would send the message as it is.
    const send = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => send(withoutPersonalData(error), isFatal));
    // It watches only a Promise polyfill for rejections, and Hermes has its own Promise.
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => reportCrash(error),
    });
  });
}
