// Maps addresses under /app/ to screens, and holds a link until its reader has signed in.
import { getStateFromPath } from '@react-navigation/native';

let heldPath = null;

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path, parse }) => [name, { path, parse }]));

/** The link that launched the app is followed by its first tree only, not again after a sign-out. */
export function createLinking({ home, tabs, stack }, followsLaunchLink) {
  const signedIn = tabs.length > 0;
  const config = {
    path: 'app',
    initialRouteName: home,
    screens: { ...(signedIn && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
  };

  return {
    prefixes: ['dealercarbuying://'],
    config,
    ...(!followsLaunchLink && { getInitialURL: () => null }),
    getStateFromPath(path) {
      const state = getStateFromPath(path, config);
      if (!state && !signedIn) heldPath = path;
      return state;
    },
  };
}

/** Where a new session starts: at the held link if its account may open it, or else at home. */
export function startingState({ config }) {
  const held = heldPath && getStateFromPath(heldPath, config);
  return held || { routes: [{ name: config.initialRouteName }] };
}

export function releaseHeldLink() {
  heldPath = null;
}
