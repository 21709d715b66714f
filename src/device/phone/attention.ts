import { AppState } from 'react-native';
import type { Attention } from '../attention';

export const attention: Attention = {
  isCarried: true,
  isInUse: () => AppState.currentState === 'active',
  onReturn(listener) {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    );
    return () => subscription.remove();
  },
};
