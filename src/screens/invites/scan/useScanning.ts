import type { Visit } from '@anteroom/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAction } from '../../../hooks/api';
import { caughtCode } from '../../../hooks/desk';
import type { ApiError } from '../../../services/api';
import { createSightings } from './sightings';

/** A tick that stayed longer would seem to admit the next guest. */
const TICK_MS = 15_000;

export type Outcome =
  | { code: string; visit: Visit; refusal?: undefined }
  | { code: string; visit?: undefined; refusal: ApiError };

export function useScanning(location_id: string) {
  const navigation = useNavigation();
  const [sightings] = useState(createSightings);
  const [outcome, setOutcome] = useState<Outcome>();
  const clear = useCallback(() => setOutcome(undefined), []);

  const checkIn = useAction('checkInByCode', {
    onSuccess(visit, { body: { code } }) {
      setOutcome({ code, visit });
      if (visit.details_missing) {
        navigation.navigate('MissingDetails', { id: visit.id });
      }
    },
    onError: (refusal, { body: { code } }) => setOutcome({ code, refusal }),
  });

  // While their tick shows, a guest who still holds their code up is not offered a checkout.
  useFocusEffect(
    useCallback(() => {
      if (!outcome?.visit) return undefined;
      sightings.keep(outcome.code, TICK_MS);
      const timer = setTimeout(clear, TICK_MS);
      return () => clearTimeout(timer);
    }, [clear, outcome, sightings]),
  );

  function submit(code: string) {
    clear();
    checkIn.mutate({ body: { code, location_id } });
  }

  useEffect(() => {
    const code = caughtCode.get();
    if (code) {
      caughtCode.set(null);
      submit(code);
    }
  });

  return {
    outcome,
    clear,
    isChecking: checkIn.isPending,
    /** For a code that was typed, which is always meant. */
    submit,
    /** For a code in the camera's view. */
    see(code: string) {
      if (sightings.isNew(code)) submit(code);
    },
  };
}
