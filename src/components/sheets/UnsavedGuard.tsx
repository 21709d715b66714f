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
  /** Asked on leaving: a quick save can leave before `when` is drawn again. */
  unless?: () => boolean;
}

/** Asks before its screen is left, or its page reloaded, while `when` holds. */
export function UnsavedGuard({ when, unless }: UnsavedGuardProps) {
  const navigation = useNavigation();
  const { page } = useDevice();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) =>
    unless?.() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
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
