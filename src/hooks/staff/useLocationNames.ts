import { useLocations } from '../session';

/** Words a person's locations as one line. */
export function useLocationNames() {
  const { all } = useLocations();
  return (ids: string[]) =>
    all
      .filter(location => ids.includes(location.id))
      .map(location => location.name)
      .join(', ');
}
