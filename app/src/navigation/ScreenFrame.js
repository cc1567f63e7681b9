// Wraps each screen: tells its header what to show.
import { useMemo } from 'react';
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

  return <ChromeContext value={chrome}>{children}</ChromeContext>;
}
