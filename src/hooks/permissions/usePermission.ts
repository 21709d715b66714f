import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionName, PermissionStatus } from '../../device';
import { useDevice } from '../services';

/** A permission's status, read again whenever the app returns from the system's settings. */
export function usePermission(name: PermissionName) {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  const ask = useCallback(
    async (question: 'status' | 'request') => {
      const answer = await permissions[question](name);
      setStatus(answer);
      return answer;
    },
    [name, permissions],
  );

  useEffect(() => {
    void ask('status');
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void ask('status');
    });
    return () => subscription.remove();
  }, [ask]);

  return {
    /** Undefined until the device has answered. */
    status,
    refresh: () => ask('status'),
    request: () => ask('request'),
    openSettings:
      permissions.openSettings && (() => void permissions.openSettings?.(name)),
  };
}
