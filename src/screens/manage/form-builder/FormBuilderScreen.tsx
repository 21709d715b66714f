import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { useAction } from '../../../hooks/api';
import { useDeskLocation } from '../../../hooks/session';
import type { ScreenProps } from '../../../types/routes';
import { FormBuilder } from './FormBuilder';

export function FormBuilderScreen({
  route,
  navigation,
}: ScreenProps<'FormBuilder'>) {
  const { t } = useTranslation();
  const desk = useDeskLocation();
  // Coming back by the side rail clears the route's params, which must not drop unsaved changes.
  const [chosenId, setChosenId] = useState(
    route.params?.locationId ?? desk.location?.id,
  );
  const location =
    desk.choices.find(({ id }) => id === chosenId) ?? desk.location;

  const { mutate: finishFirstSteps } = useAction('finishFirstSteps');
  useEffect(
    () => finishFirstSteps({ body: { done: ['check_form'] } }),
    [finishFirstSteps],
  );

  if (location) {
    return (
      <FormBuilder
        key={location.id}
        locationId={location.id}
        onSwitch={locationId => {
          setChosenId(locationId);
          navigation.setParams({ locationId });
        }}
      />
    );
  }
  return (
    <Screen header={<InnerHeader title={t('manage.form.title')} />}>
      <QueryState query={desk.query}>
        {() => (
          <EmptyState
            icon={MapPin}
            title={t('manage.locations.none')}
            message={t('manage.locations.noneHelp')}
            action={{
              label: t('manage.locations.add'),
              onPress: () => navigation.navigate('NewLocation'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
