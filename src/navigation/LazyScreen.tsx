import type { ParamListBase, RouteProp } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../components/feedback';
import { routes } from './areas';
import { useLoaded, type Loader } from './useLoaded';

interface LazyScreenProps {
  route: RouteProp<ParamListBase>;
}

/** Stands for every screen, so that a browser fetches each on first use. */
export function LazyScreen(props: LazyScreenProps) {
  const { t } = useTranslation();
  // The navigator hands each screen the props that its route table promises.
  const load = routes.find(({ name }) => name === props.route.name)
    ?.load as Loader;
  const { Component, failed, retry } = useLoaded(load);

  if (failed) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common.states.failed')}
        message={t('common.states.offlineHelp')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  const screenProps: object = props;
  return Component ? <Component {...screenProps} /> : <LoadingState />;
}
