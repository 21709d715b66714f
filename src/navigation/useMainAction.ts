import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../hooks/session';
import { bars } from './bars';

export function useMainAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, icon } = bars[useUser().role].action;
  return {
    icon,
    label: t(`common.mainActions.${name}`),
    onPress: () => navigation.navigate(name),
  };
}
