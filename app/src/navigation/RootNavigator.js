// Shows the screens of whoever is signed in. Each account gets a fresh tree of its own.
import { can } from '@dealer-car-buying/rules/roles';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { PRODUCT_NAME } from '../constants/product';
import { COLORS } from '../constants/theme';
import { TokenContext } from '../context/TokenContext';
import { useListingUpkeep } from '../hooks/dealer/useListingUpkeep';
import { useConnectionUpkeep } from '../hooks/useConnection';
import { usePush } from '../hooks/usePush';
import { useBadge, useBlock, useSession } from '../hooks/useSession';
import BlockedScreen from '../screens/auth/BlockedScreen';
import { setCrashMember } from '../services/crashReports';
import { findInterruptedPick } from '../services/photoPicker';
import { createLinking, releaseHeldLink, startingState } from './linking';
import { navigationRef, openScreen, openWaitingScreen } from './navigationRef';
import RootStack from './RootStack';
import { screensFor } from './screenTables';

/** Returns staff to the listing that they were photographing when Android killed the app. */
function useInterruptedPick() {
  useEffect(() => {
    findInterruptedPick().then(
      (pick) => pick && openScreen('ListingEditor', { id: pick.listingId }),
    );
  }, []);
}

/** Keeps crash reports labelled with the signed-in member's id, and with none after sign-out. */
function useCrashMember() {
  const memberId = useSession().me?.id;

  useEffect(() => {
    setCrashMember(memberId);
  }, [memberId]);
}

/** Runs the dealer's background work in a component of its own, so that it redraws no screen. */
function DealerUpkeep() {
  useListingUpkeep();
  return null;
}

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.brand, background: COLORS.page },
};

const pageTitle = (title, badge) =>
  `${badge > 0 ? `(${badge}) ` : ''}${title ? `${title} · ` : ''}${PRODUCT_NAME}`;

function AccountTree({ role, followsLaunchLink, onReady }) {
  const badge = useBadge();
  const screens = useMemo(() => screensFor(role), [role]);
  const linking = useMemo(
    () => createLinking(screens, followsLaunchLink),
    [screens, followsLaunchLink],
  );
  const stack = useMemo(() => <RootStack screens={screens} />, [screens]);
  const [initialState] = useState(() => (followsLaunchLink ? undefined : startingState(linking)));

  const handleReady = () => {
    if (role || !followsLaunchLink) releaseHeldLink();
    openWaitingScreen();
    onReady();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: (options) => pageTitle(options?.title, badge) }}
      onReady={handleReady}
    >
      {stack}
      {role && can(role, 'quote') && <DealerUpkeep />}
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  const { restored, role, token } = useSession();
  const [launched, setLaunched] = useState(false);
  const block = useBlock();
  useConnectionUpkeep();
  useCrashMember();
  usePush(openScreen);
  useInterruptedPick();

  if (block) return <BlockedScreen {...block} />;
  if (!restored) return null;
  return (
    <TokenContext value={token}>
      <AccountTree
        key={token}
        role={role}
        followsLaunchLink={!launched}
        onReady={() => setLaunched(true)}
      />
    </TokenContext>
  );
}
