import { useNavigation } from '@react-navigation/native';
import { useToast } from './useToast';

/** Goes back from a screen whose work is done, with a word on what happened. */
export function useLeaveWith() {
  const navigation = useNavigation();
  const toast = useToast();
  return (message: string) => {
    toast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}
