// Wraps each screen: tells its header what to show, and waits for a screen that loads on demand.
import { Suspense, useMemo } from 'react';
import { SkeletonCards } from '../components/feedback/Skeleton';
import Screen from '../components/layout/Screen';
import { ChromeContext } from '../context/ChromeContext';
import { useLayout } from '../hooks/useLayout';
import { useSession } from '../hooks/useSession';

export default function ScreenFrame({ title, navigation, isTab = false, children }) {
  const { me } = useSession();
  const { wide } = useLayout();
  const userName = me?.displayName;

  const chrome = useMemo(
    () => ({
      title,
      wide,
      userName,
      aboveTabBar: isTab && !wide,
      onBack: isTab ? undefined : () => navigation.goBack(),
      onOpenSettings: isTab ? () => navigation.navigate('Settings') : undefined,
    }),
    [title, wide, userName, isTab, navigation],
  );

  const whileLoading = me && (
    <Screen>
      <SkeletonCards count={3} />
    </Screen>
  );

  return (
    <ChromeContext value={chrome}>
      <Suspense fallback={whileLoading}>{children}</Suspense>
    </ChromeContext>
  );
}
