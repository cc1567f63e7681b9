// How the server is set up to reach people, what is wrong with it, and a restore's hold.
import { SAFETY_POLL } from '../../constants/intake';
import { intakeApi } from '../../store/intakeApi';

/** Little is in it until the server has answered. */
export function useStaffStatus() {
  const { data: status } = intakeApi.useIntakeStatusQuery(undefined, SAFETY_POLL);
  const { data: server } = intakeApi.useServerStateQuery(undefined, SAFETY_POLL);
  const [release] = intakeApi.useReleaseHoldMutation();

  return {
    ...status,
    canPractise: status?.smsGateway === 'local',
    warnings: [...(server?.warnings ?? []), ...(status?.warnings ?? [])],
    hold: server?.hold,
    release: () => release().unwrap(),
  };
}
