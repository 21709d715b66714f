import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../services';

/** While the list is in view, it stands in for the banners of those who were waiting when the app was opened. */
export function useBacklogInList() {
  const { banners } = useServices().alerts;
  useFocusEffect(
    useCallback(() => {
      banners.lowerBacklog();
      return banners.shown.subscribe(banners.lowerBacklog);
    }, [banners]),
  );
}
