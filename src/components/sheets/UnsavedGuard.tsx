import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/services';
import { DiscardDialog } from './DiscardDialog';

interface UnsavedGuardProps {
  when: boolean;
}

/** Asks before its screen is left, or its page reloaded, while `when` holds. */
export function UnsavedGuard({ when }: UnsavedGuardProps) {
  const navigation = useNavigation();
  const { page } = useDevice();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when ? page?.askBeforeLeaving() : undefined), [page, when]);

  return (
    leaving && (
      <DiscardDialog
        onCancel={() => setLeaving(undefined)}
        onConfirm={() => {
          setLeaving(undefined);
          navigation.dispatch(leaving);
        }}
      />
    )
  );
}
