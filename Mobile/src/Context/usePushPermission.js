import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { accountApi } from '../services/api/account';
import { PushService } from '../services/push/PushService';
import * as queryKeys from '../services/queryKeys';

async function registerDevice() {
  await accountApi.setPushToken(await PushService.register());
  return true;
}

/** Whether this device takes pushes, and the way to change that. It never asks by itself. */
export function usePushPermission() {
  const { data: status, refetch } = useQuery({
    queryKey: queryKeys.pushStatus(),
    queryFn: PushService.getStatus,
    networkMode: 'always',
  });

  // As a query, the token reaches the server after each change, and after any time offline.
  useQuery({
    queryKey: queryKeys.pushRegistration(status),
    queryFn: registerDevice,
    enabled: status !== undefined && status !== 'undecided',
  });

  return useMemo(
    () => ({ status, setEnabled: (isOn) => PushService.setEnabled(isOn).then(() => refetch()) }),
    [status, refetch],
  );
}
