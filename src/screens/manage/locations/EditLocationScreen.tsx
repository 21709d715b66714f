import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { IconRow } from '../../../components/cards';
import { WhenLoaded } from '../../../components/frames';
import { ConfirmedRow } from '../../../components/sheets';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useLeaveWith, useToast } from '../../../hooks/toast';
import type { ScreenProps } from '../../../types/routes';
import { useOutcomeToasts } from '../useOutcomeToasts';
import { LocationForm } from './LocationForm';

export function EditLocationScreen({
  route: { params },
  navigation,
}: ScreenProps<'EditLocation'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const toasts = useOutcomeToasts();
  const leaveWith = useLeaveWith();
  const query = useEndpoint('getLocation', { params });
  const update = useAction('updateLocation', {
    onSuccess: () => leaveWith(t('manage.saved')),
  });
  const archive = useAction(
    'updateLocation',
    toasts(t('manage.locations.wasArchived')),
  );
  const restore = useAction(
    'updateLocation',
    toasts(t('manage.locations.wasRestored')),
  );
  const remove = useAction('deleteLocation', {
    onSuccess: () => toast(t('manage.locations.wasDeleted')),
  });
  const title = t('manage.locations.edit');

  // The form goes first, so that it doesn't ask about unsaved changes to what was deleted.
  useEffect(() => {
    if (remove.isSuccess) navigation.goBack();
  }, [navigation, remove.isSuccess]);
  if (remove.isSuccess) return null;

  return (
    <WhenLoaded title={title} query={query}>
      {({ open_visits: count, has_visits, ...location }) => (
        <LocationForm
          title={title}
          location={location}
          onSubmit={(_whole, body) => update.mutateAsync({ params, body })}
        >
          <View>
            {location.archived ? (
              <IconRow
                icon={ArchiveRestore}
                label={t('manage.locations.restore')}
                detail={t('manage.locations.restoreHelp')}
                onPress={() =>
                  restore.mutate({ params, body: { archived: false } })
                }
              />
            ) : (
              <>
                <IconRow
                  icon={ListChecks}
                  label={t('manage.locations.form')}
                  onPress={() =>
                    navigation.navigate('FormBuilder', {
                      locationId: params.id,
                    })
                  }
                />
                <IconRow
                  icon={Archive}
                  label={t('manage.locations.archive')}
                  {...(count > 0
                    ? {
                        color: 'muted',
                        detail: t('manage.locations.inUse', { count }),
                      }
                    : {
                        detail: t('manage.locations.archiveHelp'),
                        onPress: () =>
                          archive.mutate({ params, body: { archived: true } }),
                      })}
                />
              </>
            )}
            {!has_visits && (
              <ConfirmedRow
                icon={Trash}
                label={t('manage.locations.delete')}
                question={t('manage.locations.deleteQuestion', {
                  name: location.name,
                })}
                consequence={t('manage.locations.deleteConsequence')}
                confirmLabel={t('manage.delete')}
                action={remove}
                onConfirm={() => remove.mutate({ params })}
              />
            )}
          </View>
        </LocationForm>
      )}
    </WhenLoaded>
  );
}
