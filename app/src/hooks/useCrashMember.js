// Keeps crash reports labelled with the signed-in member's id, and with none after sign-out.
import { useEffect } from 'react';
import { setCrashMember } from '../services/crashReports';
import { useSession } from './useSession';

export function useCrashMember() {
  const memberId = useSession().me?.id;

  useEffect(() => {
    setCrashMember(memberId);
  }, [memberId]);
}
