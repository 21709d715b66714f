import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRollCalls } from '../../hooks/roll-call';
import { useServices } from '../../hooks/services';
import { useToast } from '../../hooks/toast';

/** On every screen: keeps the rosters ready for an outage, sends unsent marks, and tells of a new roll call. */
export function RollCallWatch() {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const toast = useToast();
  const { rollCalls } = useServices();
  const { inProgress, steps } = useRollCalls();
  const [known] = useState(() => new Set<string>());

  useEffect(() => rollCalls.keepSending(), [rollCalls]);

  useEffect(() => {
    steps.forEach(step => known.add(step.rollCallId));
    for (const { id, start_ids, location } of inProgress) {
      if ([id, ...start_ids].some(each => known.has(each))) continue;
      known.add(id);
      if (navigation?.getCurrentRoute()?.name === 'RollCall') continue;
      toast(t('rollCall.at', { location: location.name }), {
        tone: 'warning',
        action: {
          label: t('rollCall.open'),
          onPress: () => navigation?.navigate('RollCall', { id }),
        },
      });
    }
  });

  return null;
}
